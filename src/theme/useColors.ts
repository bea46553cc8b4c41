import { useColorScheme } from 'react-native'
import { palettes } from './tokens'

/** The current palette, for props that take a colour and not a class. */
export function useColors() {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light
}
