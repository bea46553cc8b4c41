import type { Day } from '@/care/day'
import type { PlantCare } from '@/care/plant-care'
import type { Step } from '@/care/replay'
import type { Milestone } from '@/care/state'
import { eventsOf } from '@/care/story'
import type { SpeciesId, Stage } from '@/care/vocabulary'

export type HistoryRow = { key: string } & (
  | { kind: 'day'; day: Day }
  | { kind: 'entry'; step: Step; isAhead: boolean }
  /** With no milestone, it is the day the plant was added. */
  | {
      kind: 'landmark'
      speciesId: SpeciesId
      stage: Stage
      milestone?: Milestone
    }
)

/** Events dated after today, as by a wrong clock. They change nothing yet. */
function stepsAhead({ story, state, today }: PlantCare): Step[] {
  return eventsOf(story)
    .filter((event) => event.localDay > today)
    .map((event) => ({ event, before: state, after: state }))
}

/** A plant's story, latest first, under a heading for each day. */
export function historyRows(care: PlantCare, steps: Step[]): HistoryRow[] {
  const rows: HistoryRow[] = []
  let shownDay: Day | undefined
  function startDay(day: Day) {
    if (day !== shownDay) rows.push({ kind: 'day', key: day, day })
    shownDay = day
  }

  for (const step of steps.concat(stepsAhead(care)).reverse()) {
    const { event, before, after } = step
    const isAhead = event.localDay > care.today
    if (isAhead && event.kind === 'stageReached') continue

    startDay(event.localDay)
    const key =
      event.kind === 'missed' ? `missed:${event.localDay}` : `${event.id}`
    if (after.milestones !== before.milestones) {
      const drawing = { speciesId: after.species.id, stage: after.stage }
      for (const milestone of after.milestones.slice(
        before.milestones.length,
      )) {
        rows.push({
          kind: 'landmark',
          key: `${key}:${milestone.kind}`,
          milestone,
          ...drawing,
        })
      }
    }
    if (event.kind !== 'stageReached')
      rows.push({ kind: 'entry', key, step, isAhead })
  }

  const { addedOn, speciesId, stage } = care.story.record.start
  startDay(addedOn)
  rows.push({ kind: 'landmark', key: 'added', speciesId, stage })
  return rows
}
