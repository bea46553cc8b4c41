/**
 * Draws each thing once a launch. The art is a fixed set, so what is kept
 * cannot grow without end.
 */
export function remembered<Input, Drawing>(
  keyOf: (input: Input) => string,
  draw: (input: Input) => Drawing,
) {
  const drawings = new Map<string, Drawing>()
  function recall(input: Input) {
    const key = keyOf(input)
    const drawing = drawings.get(key) ?? draw(input)
    drawings.set(key, drawing)
    return drawing
  }
  recall.isDrawn = (input: Input) => drawings.has(keyOf(input))
  return recall
}
