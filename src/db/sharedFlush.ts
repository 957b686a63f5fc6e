/**
 * Shares one flush among everyone who is waiting. `version` grows with each commit, and a flush
 * covers the commits made before it began.
 */
export function sharedFlush(
  version: () => number,
  flush: () => Promise<void>,
): () => Promise<void> {
  let flushedUpTo = -1;
  let flushing: Promise<void> | undefined;

  async function flushOnce(): Promise<void> {
    const covered = version();
    // A failure stays for good: the system may have dropped the pages, and a retry would not say so.
    await flush();
    flushedUpTo = covered;
    flushing = undefined;
  }

  return async () => {
    const wanted = version();
    while (flushedUpTo < wanted) await (flushing ??= flushOnce());
  };
}
