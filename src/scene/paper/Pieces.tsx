import { Path } from 'react-native-svg'
import { attributesOf, type Piece } from './piece'

interface Props {
  pieces: (Piece & { testID?: string })[]
}

export function Pieces({ pieces }: Props) {
  return pieces.map((piece, depth) => (
    <Path key={depth} testID={piece.testID} {...attributesOf(piece)} />
  ))
}
