import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'
import { palettes } from './src/theme/tokens'

const variables = (palette: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--${name}`, value]),
  )

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: Object.fromEntries(
      Object.keys(palettes.light).map((name) => [name, `var(--${name})`]),
    ),
    extend: { borderRadius: { row: '24px', card: '32px', panel: '40px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(palettes.dark),
        },
      }),
    ),
  ],
} satisfies Config
