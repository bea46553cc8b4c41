import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { phoneNotifier } from '../notifier'
import { notificationFor } from './fake-notifications'

jest.mock('expo-notifications', () =>
  require('./fake-notifications').fakeNotifications(),
)

async function scheduleReminder() {
  await phoneNotifier().schedule({
    id: 'leafy:2027-04-07',
    plantId: 'leafy',
    title: 'Leafy',
    body: 'Feel the soil.',
    at: { day: '2027-04-07', time: '09:05', epochMs: 1_807_081_500_000 },
  })
  return Notifications.scheduleNotificationAsync.mock.lastCall[0]
}

function permissionWhen(status) {
  Notifications.getPermissionsAsync.mockResolvedValue(status)
  return phoneNotifier().getPermission()
}

it('schedules a reminder with its id, text, plant and tray group', async () => {
  expect(await scheduleReminder()).toMatchObject({
    identifier: 'leafy:2027-04-07',
    content: {
      title: 'Leafy',
      body: 'Feel the soil.',
      data: { plantId: 'leafy' },
      threadIdentifier: 'soil-checks',
    },
  })
})

it('lists the ids of pending reminders', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    notificationFor('leafy').request,
  ])

  expect(await phoneNotifier().pendingIds()).toEqual(['leafy:2027-04-07'])
})

it('lists the reminders in the tray with their plants', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    notificationFor('leafy'),
  ])

  expect(await phoneNotifier().delivered()).toEqual([
    { id: 'leafy:2027-04-07', plantId: 'leafy' },
  ])
})

it('shows a reminder without sound while the app is open', async () => {
  phoneNotifier()
  const [handler] = Notifications.setNotificationHandler.mock.lastCall

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: false,
  })
})

it('gives the answer that the owner gave when asked', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({
    status: 'granted',
    canAskAgain: true,
  })

  expect(await phoneNotifier().askPermission()).toEqual({
    granted: true,
    canAskAgain: true,
  })
})

it('tells when only the system’s settings can grant permission', async () => {
  const permission = await permissionWhen({
    status: 'denied',
    canAskAgain: false,
  })

  expect(permission).toEqual({ granted: false, canAskAgain: false })
})

if (Platform.OS === 'ios') {
  it('schedules by the wall clock', async () => {
    const { trigger } = await scheduleReminder()

    expect(trigger).toEqual({
      type: 'calendar',
      year: 2027,
      month: 4,
      day: 7,
      hour: 9,
      minute: 5,
    })
  })

  it('counts provisional permission as granted', async () => {
    const { granted } = await permissionWhen({
      status: 'undetermined',
      ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL },
    })

    expect(granted).toBe(true)
  })
}

if (Platform.OS === 'android') {
  const { setNotificationChannelAsync: setChannel } = Notifications

  it('schedules at an instant, on the reminders’ channel', async () => {
    const { trigger } = await scheduleReminder()

    expect(trigger).toEqual({
      type: 'date',
      date: 1_807_081_500_000,
      channelId: 'soil-checks',
    })
  })

  it('creates the channel before it asks', async () => {
    let channelsWhenAsked = []
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelsWhenAsked = setChannel.mock.calls.map(([, { name }]) => name)
      return { status: 'granted' }
    })

    await phoneNotifier().askPermission()

    expect(channelsWhenAsked).toEqual(['Soil check reminders'])
  })

  it('counts a channel that the owner turned off as denied', async () => {
    setChannel.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    })

    const permission = await permissionWhen({ status: 'granted' })

    expect(permission).toEqual({ granted: false, canAskAgain: false })
  })
}
