/** The colours of one leaf. */
export interface Tone {
  light: string
  dark: string
  vein: string
}

/** From the back of a plant to its front. */
export const deep: Tone = { light: '#3A6F48', dark: '#2D5A3D', vein: '#659A62' }
export const mid: Tone = { light: '#5C994D', dark: '#478240', vein: '#9BC87A' }
export const lit: Tone = { light: '#88B659', dark: '#6FA04A', vein: '#C8E29B' }

export const fresh: Tone = {
  light: '#B5D98A',
  dark: '#93C268',
  vein: '#E4F2C4',
}
export const yellowed: Tone = {
  light: '#EBCB5F',
  dark: '#D5A840',
  vein: '#B5842F',
}

export const inLamplight = (tone: Tone) => tint(tone, '#F2F07A', 0.15)
export const dulled = (tone: Tone) => tint(tone, '#A39A72', 0.3)

const tint = ({ light, dark, vein }: Tone, color: string, share: number) => ({
  light: blend(light, color, share),
  dark: blend(dark, color, share),
  vein: blend(vein, color, share),
})

function blend(from: string, to: string, share: number) {
  const channels = [1, 3, 5].map((start) => {
    const of = (hex: string) => Number.parseInt(hex.slice(start, start + 2), 16)
    return Math.round(of(from) + (of(to) - of(from)) * share)
      .toString(16)
      .padStart(2, '0')
  })
  return `#${channels.join('')}`
}
