/** Rejects, and aborts the work, when time runs out or the caller cancels. */
export function withDeadline<Result>(
  ms: number,
  work: (signal: AbortSignal) => Promise<Result>,
  controller = new AbortController(),
) {
  const timer = setTimeout(() => controller.abort(), ms)
  return new Promise<Result>((resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error('Aborted')),
    )
    work(controller.signal).then(resolve, reject)
  }).finally(() => clearTimeout(timer))
}
