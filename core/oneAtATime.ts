/** Never runs `job` twice at once. Calls made while it runs share one more run after it. */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;

  function start(): Promise<void> {
    waiting = null;
    return job();
  }

  return () => (waiting ??= last = last.then(start, start));
}
