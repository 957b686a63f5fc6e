export type Cancel = () => void;

/** Time and timers, passed in so that tests can set and advance them. */
export interface Clock {
  now(): number;
  after(delayMs: number, task: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
