import { palettes } from '../tokens'

const HUES = ['primary', 'danger', 'warning', 'water', 'mist', 'violet', 'rose']
const SURFACES = ['page', 'card', 'fill']

const TEXT_ON_GROUND = [
  ...SURFACES.flatMap((ground) =>
    ['ink', 'muted', ...HUES].map((text) => [text, ground]),
  ),
  ...HUES.flatMap((hue) => [
    [hue, `${hue}-tint`],
    ['ink', `${hue}-tint`],
  ]),
  ['on-primary', 'primary'],
]

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = Number.parseInt(pair, 16) / 255
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05)
  return Math.max(...levels) / Math.min(...levels)
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const below = (ratio, pairs) =>
    pairs.filter(([a, b]) => contrast(palette[a], palette[b]) < ratio)

  it('gives all text a contrast of 4.5', () => {
    expect(below(4.5, TEXT_ON_GROUND)).toEqual([])
  })

  it('gives the outline of a control a contrast of 3', () => {
    expect(
      below(
        3,
        SURFACES.map((ground) => ['outline', ground]),
      ),
    ).toEqual([])
  })
})
