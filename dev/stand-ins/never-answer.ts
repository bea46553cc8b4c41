/** A request that hangs until its caller gives up. */
export const neverAnswer = (signal: AbortSignal) =>
  new Promise<never>((_, reject) => {
    const abort = () => reject(new Error('The request was aborted'))
    if (signal.aborted) abort()
    else signal.addEventListener('abort', abort)
  })
