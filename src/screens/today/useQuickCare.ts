import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import { router } from 'expo-router'
import { leafTrouble } from '@/care/chores'
import type { PlantCare } from '@/care/plant-care'
import type { Deed, Todo } from '@/care/todos'
import type { Chore, Soil } from '@/care/vocabulary'
import { announceCheckIn } from '@/components/announce-check-in'
import { attempt } from '@/hooks/attempt'
import { useActions } from '@/hooks/useGarden'
import { routes } from '@/navigation/routes'

/** What one tap on Today can do for a plant. */
export function useQuickCare(care: PlantCare) {
  const actions = useActions()
  const plantId = care.plant.id
  return {
    answer: (soil: Soil) =>
      attempt(async () =>
        announceCheckIn(care, await actions.answerSoil(plantId, soil)),
      ),

    finish: (chore: Chore) =>
      attempt(async () => {
        impactAsync(ImpactFeedbackStyle.Light)
        await actions.finishChore(plantId, chore)
        // Only a check-in can say that the trouble has passed.
        if (chore === 'inspect' && leafTrouble(care.state)) {
          router.navigate(routes.checkIn(plantId))
        }
      }),

    skip: (todo: Todo) =>
      attempt(() => actions.skipTasks(plantId, todo.covers)),

    undo: (deed: Deed) =>
      attempt(() => actions.takeBack(plantId, deed.eventIds)),
  }
}
