import { pothos, storyOf } from 'test/builders'
import { launch, phoneOn } from 'test/launch'
import { createReminderSync } from '../reminders'

/** Launches the app, which plans its reminders. */
export async function launchAndSync(phone) {
  const app = launch(phone)
  const sync = createReminderSync(phone, app.gardenStore)
  await sync()
  return { ...phone, phone, app, sync }
}

/** Notifications are allowed. By default, one pothos is due on 7 April. */
export async function remindedPhone(day, time, plants = [pothos()]) {
  const phone = phoneOn(
    day,
    plants.map((plant) => storyOf(plant)),
  )
  phone.clock.set(day, time)
  await phone.notifier.askPermission()
  return launchAndSync(phone)
}

export const pendingTimes = (notifier) =>
  notifier.pending.map(({ at }) => `${at.day} ${at.time}`).sort()
