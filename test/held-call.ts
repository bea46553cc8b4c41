/**
 * A call that hangs until the test lets it go, so that something else can
 * happen while it is in flight.
 */
export function heldCall<Args extends unknown[], Result>(
  call: (...args: Args) => Result | Promise<Result>,
) {
  let onStart = () => {}
  let release = () => {}
  const started = new Promise<void>((resolve) => {
    onStart = resolve
  })
  const released = new Promise<void>((resolve) => {
    release = resolve
  })

  async function held(...args: Args) {
    onStart()
    await released
    return call(...args)
  }
  return Object.assign(held, { started, release })
}
