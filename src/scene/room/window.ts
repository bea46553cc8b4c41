import { type Box, cut, type Piece, strip } from '../paper/piece'
import { arch, slab } from '../paper/shapes'

/** In the room, 0 0 is the spot on the sill where the plant stands. */
export const PANE: Box = { left: -116, top: -310, right: 116, bottom: -10 }
export const PANE_SHAPE = arch(PANE.right, PANE.top, PANE.bottom)
/** The window and its sill. */
export const ROOM: Box = { left: -190, top: -322, right: 190, bottom: 22 }

const DAY = {
  frame: '#FCFBF3',
  reveal: '#D9DDC9',
  top: '#E8CFA8',
  edge: '#D9B98C',
  grain: '#C29F6F',
}
const NIGHT = {
  frame: '#E3D3A8',
  reveal: '#A8996F',
  top: '#D9B27C',
  edge: '#B48D5E',
  grain: '#94714A',
}

/** The frame, and a sill that reaches `half` to either side. */
export function drawWindow(isDaylight: boolean, half: number): Piece[] {
  const wood = isDaylight ? DAY : NIGHT
  const around = (by: number) =>
    arch(PANE.right + by, PANE.top - by, PANE.bottom)
  return [
    strip(around(7), '#22331F', 10, 0.12),
    strip(around(0), wood.reveal, 5),
    strip(around(5), wood.frame, 9),
    cut(slab(half - 14, 12, 22, 4), wood.grain),
    cut(slab(half, 4, 16, 3), wood.edge),
    cut(`M${10 - half} -7L${-half} 6L${half} 6L${half - 10} -7Z`, wood.top),
    strip(
      'M-132 10L-92 10M-84 10L-76 10M-30 12.5L26 12.5M70 9.5L124 9.5',
      wood.grain,
      0.9,
      0.7,
    ),
  ]
}
