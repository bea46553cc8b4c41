import { memo } from 'react'
import { needsAttention } from '@/care/health'
import type { PlantCare } from '@/care/plant-care'
import { todosOf } from '@/care/todos'
import { Card } from '@/components/ui/Card'
import { t } from '@/i18n'
import { dotted } from '@/words/lists'
import { stageName } from '@/words/milestones'
import { PlantLink } from './PlantLink'
import { TodoRow } from './TodoRow'

export const PlantTodos = memo(function PlantTodos({
  care,
}: {
  care: PlantCare
}) {
  const { plant } = care
  const status = needsAttention(plant.health)
    ? t('common:needsAttention')
    : stageName(plant.stage)
  return (
    <Card className="mb-3 gap-3 p-4">
      <PlantLink plant={plant} line={dotted(status, plant.locationLabel)} />
      {todosOf(care).map((todo) => (
        // The plant is in the key because the list reuses this card for others.
        <TodoRow key={`${plant.id}:${todo.type}`} care={care} todo={todo} />
      ))}
    </Card>
  )
})
