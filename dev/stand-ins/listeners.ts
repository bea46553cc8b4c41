export function listeners<Args extends unknown[] = []>() {
  const all = new Set<(...args: Args) => void>()
  return {
    add(listener: (...args: Args) => void) {
      all.add(listener)
      return () => {
        all.delete(listener)
      }
    },
    emit(...args: Args) {
      for (const listener of [...all]) listener(...args)
    },
    isEmpty: () => all.size === 0,
  }
}
