import { cut, type Piece, strip } from '../paper/piece'
import { DROP, oval, type Spot, slab, stamp } from '../paper/shapes'

export const BULB = { x: 165, y: -200 }

const BRASS = '#C79A4E'

const put = (spot: Spot, pieces: Piece[]) =>
  pieces.map((piece) => ({ ...piece, path: stamp(piece.path, spot) }))

const halo = [30, 22].map((radius) => cut(oval(0, -4, radius), '#FFE9AE', 0.22))

export const drawLamp = (isLit: boolean) =>
  put(
    [BULB.x, BULB.y, 1.1],
    [
      ...(isLit ? halo : []),
      cut(oval(0, 25, 6, 9), '#AE8340'),
      strip('M0 4L0 25', BRASS, 3),
      cut(oval(0, 25, 3), '#E2BD74'),
      cut(oval(0, 6, 5), isLit ? '#FFFFFF' : '#E4DCC6'),
      cut(
        'M-9 -19L-18 5Q0 9 18 5L9 -19Q0 -21 -9 -19',
        isLit ? '#FFF0BD' : '#FBF3DF',
      ),
      strip(
        'M-5.4 -18L-11 5M-1.8 -19L-3.6 6M1.8 -19L3.6 6M5.4 -18L11 5',
        isLit ? '#F5CB78' : '#E2D1AB',
        1,
      ),
    ],
  )

export const wateringCan = put(
  [-154, 1, 1.2],
  [
    cut(oval(1, 0, 19, 2.5), '#4A2F16', 0.2),
    strip('M-11 -25C-32 -32 -32 -6 -14 -7', '#5A93BD', 3),
    cut('M12 -13C22 -14 21 -34 35 -38L36 -35C25 -30 28 -6 13 -5Z', '#5A93BD'),
    cut('M-12 -30L-16 -3Q-16 0 -13 0L13 0Q16 0 16 -3L12 -30Z', '#7DB3D9'),
    cut('M6 -30L8 0L13 0Q16 0 16 -3L12 -30Z', '#6AA3CC'),
    cut(slab(13.5, -32, -28, 2), '#A9D0EA'),
    cut(stamp(DROP, [-2, -14, 1.05]), '#EFF8FE'),
    cut(stamp(DROP, [39, -28, 0.6]), '#5FB0E8'),
  ],
)
