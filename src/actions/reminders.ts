import pLimit from 'p-limit'
import { addDays } from '@/care/day'
import { type Garden, gardenCare } from '@/care/garden'
import { isOpen } from '@/care/plant-care'
import { hasGoneOff, planReminders } from '@/care/reminders'
import { t } from '@/i18n'
import type { NotificationRequest, Services } from '@/services/types'
import { reminderCache } from '@/storage/caches'
import type { GardenStore } from '@/storage/garden-store'

/** No change of time zone takes the phone's date back further than this. */
const REMEMBER_SENT_DAYS = 2

/** Returns the function that makes the phone's reminders match the garden. */
export function createReminderSync(
  { clock, notifier, store }: Services,
  gardenStore: GardenStore,
) {
  const inTurn = pLimit(1)
  // Empty at launch, so all are scheduled again: Android's list can be stale.
  const scheduled = new Map<string, string>()

  /** Plans, and notes the plan, which is how a later run knows what went off. */
  async function plan(garden: Garden, isAllowed: boolean) {
    const now = clock.now()
    const time = garden.settings.reminderTime
    const plants = gardenCare(garden, now.day)
    const nicknames = new Map(
      plants.map(({ plant }) => [plant.id, plant.nickname]),
    )

    const noted = (await reminderCache.read(store)) ?? []
    const goneOff = noted.filter(
      ({ plantId, at }) =>
        nicknames.has(plantId) &&
        hasGoneOff(at, now) &&
        at.day >= addDays(now.day, -REMEMBER_SENT_DAYS),
    )
    const sent = goneOff.map(({ plantId, at }) => ({ plantId, day: at.day }))
    const planned = planReminders(isAllowed ? plants : [], {
      now,
      reminderTime: time,
      sent,
    }).map(({ plantId, day }) => ({
      plantId,
      at: { day, time, epochMs: clock.epochMsAt(day, time) },
    }))

    const toNote = [...goneOff, ...planned]
    if (JSON.stringify(toNote) !== JSON.stringify(noted)) {
      await reminderCache.write(store, toNote.length > 0 ? toNote : null)
    }
    return planned.map(
      ({ plantId, at }): NotificationRequest => ({
        id: `${plantId}:${at.day}`,
        plantId,
        at,
        title: t('tasks:name.check'),
        body: t('tasks:reminder', { nickname: nicknames.get(plantId) }),
      }),
    )
  }

  async function replacePending(requests: NotificationRequest[]) {
    const pendingIds = await notifier.pendingIds()
    for (const id of pendingIds) {
      if (!requests.some((request) => request.id === id))
        await notifier.cancel(id)
    }
    for (const request of requests) {
      const content = JSON.stringify(request)
      if (
        pendingIds.includes(request.id) &&
        scheduled.get(request.id) === content
      )
        continue
      await notifier.schedule(request)
      scheduled.set(request.id, content)
    }
  }

  async function clearTray(garden: Garden) {
    const waiting = gardenCare(garden, clock.now().day)
      .filter((care) => isOpen(care, 'check'))
      .map((care) => care.plant.id)
    for (const { id, plantId } of await notifier.delivered()) {
      if (!waiting.includes(plantId)) await notifier.dismiss(id)
    }
  }

  return () =>
    inTurn(async () => {
      const { granted } = await notifier.getPermission()
      await replacePending(
        await gardenStore.withGarden((garden) => plan(garden, granted)),
      )
      await clearTray(await gardenStore.open())
    })
}
