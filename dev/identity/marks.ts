import { cut, type Piece, strip } from '@/scene/paper/piece'
import { arch, oval, SPARKLE, slab, stamp } from '@/scene/paper/shapes'
import {
  drawBlade,
  drawEdge,
  drawMarkings,
  stalkOf,
} from '@/scene/plant/draw-leaf'
import { leaf } from '@/scene/plant/parts'
import { deep, lit, mid } from '@/scene/plant/tones'
import { CRESCENT } from '@/scene/sky/shapes'
import { split } from '@/scene/species/monstera'

const LEAF = leaf('mature', split, mid, [-8, 0], [15, -54], 29, 96, 14)

/** One monstera leaf that has outgrown its window. */
export function windowMark(isDaylight: boolean): Piece[] {
  const tone = isDaylight
    ? { ...mid, dark: deep.light }
    : { ...lit, dark: mid.light }
  const grown = { ...LEAF, tone }
  const [blade, darkHalf] = drawBlade(grown)
  const outside = isDaylight
    ? cut(oval(-30, -116, 13), '#FFD45E')
    : cut(
        stamp(CRESCENT, [-29, -118, 0.7]) +
          stamp(SPARKLE, [-3, -138, 0.7], [-46, -24, 0.6]),
        '#FBF0C8',
      )
  return [
    cut(arch(69, -160, 0), '#E3C79C'),
    cut(arch(61, -152, 0), isDaylight ? '#ABD8F2' : '#26335F'),
    outside,
    strip(stalkOf(grown), tone.dark, 5),
    drawEdge(blade, isDaylight ? 'day' : 'lamp'),
    blade,
    darkHalf,
    ...drawMarkings(grown),
    cut(slab(72, 4, 14, 3), '#B48D5E'),
    cut(slab(80, -3, 9, 4), '#CFA873'),
  ]
}

/** For places where Android keeps only the outline. */
export const leafMark: Piece[] = [
  strip('M-6 -18Q-2 -38 8 -56', '#FFFFFF', 6),
  cut(drawBlade(LEAF)[0].path, '#FFFFFF'),
]
