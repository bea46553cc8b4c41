import { cut, type Piece, strip } from '../paper/piece'
import { DROP, oval, slab, stamp } from '../paper/shapes'

const CAN_X = -140
export const BULB = { x: 146, y: -40 }

const standAt = (x: number, pieces: Piece[]) =>
  [cut(oval(1, 0, 19, 2.5), '#4A2F16', 0.2), ...pieces].map((piece) => ({
    ...piece,
    path: stamp(piece.path, [x, 0]),
  }))

export const drawLamp = (isLit: boolean) =>
  standAt(BULB.x, [
    cut(oval(0, -36, 7), isLit ? '#FFFDF0' : '#E4DCC6'),
    cut(
      'M-3 -32C-3 -22 -13 -18 -12 -7Q-11 0 -6 0L6 0Q11 0 12 -7C13 -18 3 -22 3 -32Z',
      isLit ? '#E09A62' : '#CF9670',
    ),
    cut(
      'M0 -32C0 -20 9 -12 2 0L6 0Q11 0 12 -7C13 -18 3 -22 3 -32Z',
      '#3A1F24',
      0.13,
    ),
    cut(
      'M-11 -64L-22 -35Q0 -31 22 -35L11 -64Q0 -66 -11 -64',
      isLit ? '#FFE7A6' : '#F8EDD3',
    ),
    strip(
      'M-6.6 -63L-13 -35M-2.2 -64L-4.4 -34M2.2 -64L4.4 -34M6.6 -63L13 -35',
      isLit ? '#F5C56C' : '#E2D1AB',
      1,
    ),
  ])

export const wateringCan = standAt(CAN_X, [
  strip('M-11 -25C-32 -32 -32 -6 -14 -7', '#5A93BD', 3),
  cut('M12 -13C22 -14 21 -34 35 -38L36 -35C25 -30 28 -6 13 -5Z', '#5A93BD'),
  cut('M-12 -30L-16 -3Q-16 0 -13 0L13 0Q16 0 16 -3L12 -30Z', '#7DB3D9'),
  cut('M6 -30L8 0L13 0Q16 0 16 -3L12 -30Z', '#6AA3CC'),
  cut(slab(13.5, -32, -28, 2), '#A9D0EA'),
  cut(stamp(DROP, [-2, -14, 1.05]), '#EFF8FE'),
  cut(stamp(DROP, [39, -28, 0.6]), '#5FB0E8'),
])
