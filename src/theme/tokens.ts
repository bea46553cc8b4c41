/** Every colour of the interface. Tailwind turns each into a class. */
const light = {
  page: '#F8FAF8',
  card: '#FFFFFF',
  fill: '#F0F5F0',
  line: '#E2E9E0',
  outline: '#7F8C7A',
  scrim: '#10140C99',
  ink: '#1A1A1A',
  muted: '#5F6B5A',
  primary: '#47702B',
  'on-primary': '#FFFFFF',
  'primary-tint': '#DCECCB',
  danger: '#B0482B',
  'danger-tint': '#FFEDD5',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
  water: '#1D5FB8',
  'water-tint': '#DBEAFE',
  mist: '#0F6E66',
  'mist-tint': '#CCFBF1',
  violet: '#6B3FB5',
  'violet-tint': '#EDE6FB',
  rose: '#A8326B',
  'rose-tint': '#FCE7F1',
}

export type ColorName = keyof typeof light

const dark: Record<ColorName, string> = {
  page: '#1A1A1A',
  card: '#252A1F',
  fill: '#2D3728',
  line: '#38422F',
  outline: '#7F8C7A',
  scrim: '#000000B3',
  ink: '#FFFFFF',
  muted: '#9CA3AF',
  primary: '#9BC76D',
  'on-primary': '#1A1A1A',
  'primary-tint': '#313C28',
  danger: '#F5B89A',
  'danger-tint': '#463128',
  warning: '#FBBF24',
  'warning-tint': '#40351A',
  water: '#93C5FD',
  'water-tint': '#26374A',
  mist: '#99F6E4',
  'mist-tint': '#1F3D38',
  violet: '#C9B5F7',
  'violet-tint': '#372F4B',
  rose: '#F7B0D2',
  'rose-tint': '#462B39',
}

export const palettes = { light, dark }

/** A colour that has a matching `-tint` to stand on. */
export type Hue = {
  [Name in ColorName]: `${Name}-tint` extends ColorName ? Name : never
}[ColorName]

export const shadows = {
  card: { boxShadow: '0 2px 12px rgba(32, 48, 20, 0.06)' },
  floating: { boxShadow: '0 4px 20px rgba(16, 24, 10, 0.16)' },
}

export const motion = { pressedScale: 0.98, fadeMs: 300, fillMs: 600 }
