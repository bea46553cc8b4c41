import { Path } from 'react-native-svg'
import { attributesOf, type Piece } from './piece'

interface Props {
  pieces: (Piece & { testID?: string })[]
}

export function Pieces({ pieces }: Props) {
  return pieces.map((piece, depth) => (
    // biome-ignore lint/suspicious/noArrayIndexKey: a piece has no state, only a depth
    <Path key={depth} testID={piece.testID} {...attributesOf(piece)} />
  ))
}
