import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { Moment } from '@/care/day'
import type { Notifier, Permission } from '../types'

/** Names both the Android channel and the group in the tray. */
const SOIL_CHECKS = 'soil-checks'

/** Creates the channel if need be, and gives it as the owner has set it. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return null
  return Notifications.setNotificationChannelAsync(SOIL_CHECKS, {
    name: 'Soil check reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

async function permissionFrom(
  read: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<Permission> {
  // Android asks only once there is a channel, which can be turned off alone.
  const channel = await ensureChannel()
  if (channel?.importance === Notifications.AndroidImportance.NONE) {
    return { granted: false, canAskAgain: false }
  }
  const { status, ios, canAskAgain } = await read()
  const isProvisional =
    ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  return { granted: status === 'granted' || isProvisional, canAskAgain }
}

function triggerAt(at: Moment): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes
  if (Platform.OS === 'android') {
    return { type: DATE, date: at.epochMs, channelId: SOIL_CHECKS }
  }
  // Only iOS has a trigger that follows the wall clock into another zone.
  const [year, month, day] = at.day.split('-').map(Number)
  const [hour, minute] = at.time.split(':').map(Number)
  return { type: CALENDAR, year, month, day, hour, minute }
}

const reminderOf = ({ request }: Notifications.Notification) => ({
  id: request.identifier,
  plantId: String(request.content.data?.plantId),
})

function onTap(listener: (plantId: string) => void) {
  let reportedId: string | null = null

  function report({ notification }: Notifications.NotificationResponse) {
    // Left in place, it would be given again to the next listener.
    Notifications.clearLastNotificationResponse()
    const { id, plantId } = reminderOf(notification)
    // The launch tap can come both as the last response and as an event.
    if (id === reportedId) return
    reportedId = id
    listener(plantId)
  }

  const taps = Notifications.addNotificationResponseReceivedListener(report)
  const launchTap = Notifications.getLastNotificationResponse()
  if (launchTap) report(launchTap)
  return () => taps.remove()
}

export function phoneNotifier(): Notifier {
  // Someone who already has the app open needs no sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    getPermission: () => permissionFrom(Notifications.getPermissionsAsync),
    askPermission: () => permissionFrom(Notifications.requestPermissionsAsync),
    async pendingIds() {
      const pending = await Notifications.getAllScheduledNotificationsAsync()
      return pending.map(({ identifier }) => identifier)
    },
    async schedule({ id, plantId, title, body, at }) {
      await ensureChannel()
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { plantId },
          threadIdentifier: SOIL_CHECKS,
        },
        trigger: triggerAt(at),
      })
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async delivered() {
      const shown = await Notifications.getPresentedNotificationsAsync()
      return shown.map(reminderOf)
    },
    dismiss: Notifications.dismissNotificationAsync,
    onTap,
  }
}
