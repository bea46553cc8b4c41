import type { PlantCare } from '@/care/plant-care'
import type { Deed } from '@/care/todos'
import { t } from '@/i18n'
import { fullDate } from '@/words/dates'
import type { PlantTasks, StripDay, TodayPlan } from './today-plan'

export type TodayRow = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'plant'; care: PlantCare }
  | { kind: 'deed'; care: PlantCare; deed: Deed }
  | ({ kind: 'coming' } & PlantTasks)
  | { kind: 'caughtUp' | 'quietDay' }
)

const heading = (title: string): TodayRow => ({
  kind: 'heading',
  key: 'heading',
  title,
})

export function todayRows({ due, done }: TodayPlan): TodayRow[] {
  const rows = due.map(
    (care): TodayRow => ({ kind: 'plant', key: care.plant.id, care }),
  )
  if (due.length === 0) rows.push({ kind: 'caughtUp', key: 'caughtUp' })
  if (done.length > 0) rows.push(heading(t('today:doneToday')))
  for (const { care, deed } of done) {
    rows.push({
      kind: 'deed',
      key: `${care.plant.id}:${deed.event.id}`,
      care,
      deed,
    })
  }
  return rows
}

export function comingRows({ day, plants }: StripDay): TodayRow[] {
  const rows = plants.map(
    (plant): TodayRow => ({
      kind: 'coming',
      key: `coming:${plant.care.plant.id}`,
      ...plant,
    }),
  )
  if (plants.length === 0) rows.push({ kind: 'quietDay', key: 'quietDay' })
  return [heading(fullDate(day)), ...rows]
}
