import * as Notifications from 'expo-notifications'
import { phoneNotifier } from '../notifier'
import { notificationFor } from './fake-notifications'

jest.mock('expo-notifications', () =>
  require('./fake-notifications').fakeNotifications(),
)

const tap = (plantId) =>
  Notifications.respond({ notification: notificationFor(plantId) })

function listen() {
  const plantIds = []
  const stop = phoneNotifier().onTap((plantId) => plantIds.push(plantId))
  return { plantIds, stop }
}

beforeEach(() => Notifications.reset())

it('reports each tap while the app is running', () => {
  const { plantIds } = listen()

  tap('leafy')
  tap('spike')

  expect(plantIds).toEqual(['leafy', 'spike'])
})

it('reports the tap that launched the app', () => {
  tap('leafy')

  expect(listen().plantIds).toEqual(['leafy'])
})

it('reports the launch tap once when it also comes as an event', () => {
  tap('leafy')
  const { plantIds } = listen()

  tap('leafy')

  expect(plantIds).toEqual(['leafy'])
})

it('does not report the launch tap to a later listener', () => {
  tap('leafy')
  listen().stop()

  expect(listen().plantIds).toEqual([])
})

it('does not take a tap already reported for a launch tap', () => {
  const { stop } = listen()
  tap('leafy')
  stop()

  expect(listen().plantIds).toEqual([])
})

it('reports nothing to a listener that has stopped', () => {
  const { plantIds, stop } = listen()
  stop()

  tap('leafy')

  expect(plantIds).toEqual([])
})
