const QUICK_TRIES = 30;

/**
 * Quick for the first minute or so, since most outages are a tunnel or a restart. The jitter keeps
 * all devices from coming back at the same moment.
 */
export function backoffMs(failures: number): number {
  const delay = failures < QUICK_TRIES ? Math.min(3000, 500 * 2 ** failures) : 20_000;
  return delay * (0.7 + 0.3 * Math.random());
}
