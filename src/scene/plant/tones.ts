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
