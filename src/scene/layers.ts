import { STAGES, type Stage } from '@/care/vocabulary'

/** Each stage of growth brings one more layer of the drawing. */
export const LAYER_OF_STAGE = {
  rooting: 'roots',
  sprouting: 'stems',
  leafing: 'leaves',
  established: 'vessels',
  mature: 'mature',
} as const satisfies Record<Stage, string>

export const hasReached = (stage: Stage, goal: Stage) =>
  STAGES.indexOf(stage) >= STAGES.indexOf(goal)

export const laterOf = (a: Stage, b: Stage) => (hasReached(a, b) ? a : b)
