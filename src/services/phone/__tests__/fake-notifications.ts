/** What the notifier calls of expo-notifications, with its enums' values. */
export function fakeNotifications() {
  const listeners = new Set()
  let lastResponse = null

  return {
    AndroidImportance: { NONE: 2, DEFAULT: 5 },
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async (_id, channel) => channel),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null
    },
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    /** Both platforms keep a tap as the last response, then send its event. */
    respond(response) {
      lastResponse = response
      for (const listener of listeners) listener(response)
    },
    reset() {
      lastResponse = null
      listeners.clear()
    },
  }
}

export const notificationFor = (plantId) => ({
  request: {
    identifier: `${plantId}:2027-04-07`,
    content: { data: { plantId } },
  },
})
