import type { Config } from 'tailwindcss'
import release from '../tailwind.config'

export default {
  ...release,
  content: { relative: true, files: ['../src/**/*.{ts,tsx}', './**/*.tsx'] },
} satisfies Config
