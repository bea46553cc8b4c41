import type {
  Clock,
  NotificationRequest,
  Notifier,
  Permission,
} from '@/services/types'
import { listeners } from './listeners'

/** iOS drops any more than this without a word. */
const MAX_PENDING = 64

interface StandInNotifier extends Notifier {
  permission: Permission
  /** What the owner says when asked. */
  answer: 'grant' | 'deny'
  pending: NotificationRequest[]
  tray: NotificationRequest[]
  /** Before anything listens, this is the tap that launches the app. */
  tap(plantId: string): void
}

const without = (requests: NotificationRequest[], id: string) =>
  requests.filter((request) => request.id !== id)

export function standInNotifier(clock: Clock) {
  const taps = listeners<[plantId: string]>()
  let launchTap: string | null = null

  const notifier: StandInNotifier = {
    permission: { granted: false, canAskAgain: true },
    answer: 'grant',
    pending: [],
    tray: [],
    getPermission: async () => notifier.permission,
    async askPermission() {
      if (!notifier.permission.granted && notifier.permission.canAskAgain) {
        const granted = notifier.answer === 'grant'
        notifier.permission = { granted, canAskAgain: granted }
      }
      return notifier.permission
    },
    pendingIds: async () => notifier.pending.map(({ id }) => id),
    async schedule(request) {
      const others = without(notifier.pending, request.id)
      notifier.pending = [...others, request].slice(0, MAX_PENDING)
    },
    async cancel(id) {
      notifier.pending = without(notifier.pending, id)
    },
    delivered: async () =>
      notifier.tray.map(({ id, plantId }) => ({ id, plantId })),
    async dismiss(id) {
      notifier.tray = without(notifier.tray, id)
    },
    onTap(listener) {
      const plantId = launchTap
      launchTap = null
      if (plantId !== null) listener(plantId)
      return taps.add(listener)
    },
    tap(plantId) {
      if (taps.isEmpty()) launchTap = plantId
      else taps.emit(plantId)
    },
  }

  clock.onTick(() => {
    const { epochMs } = clock.now()
    for (const request of notifier.pending) {
      if (request.at.epochMs > epochMs) continue
      notifier.pending = without(notifier.pending, request.id)
      notifier.tray = [...without(notifier.tray, request.id), request]
    }
  })

  return notifier
}
