import type { Clock } from "../clock";

export interface ManualClock extends Clock {
  /** Moves time on, and runs the timers that fall due. */
  advance(ms: number): void;
}

export function manualClock(start: number = Date.UTC(2027, 0, 1)): ManualClock {
  let now = start;
  const timers = new Set<{ at: number; task: () => void }>();
  return {
    now: () => now,
    after(delayMs, task) {
      const timer = { at: now + delayMs, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(ms) {
      now += ms;
      const due = [...timers].filter((timer) => timer.at <= now).sort((a, b) => a.at - b.at);
      for (const timer of due) if (timers.delete(timer)) timer.task();
    },
  };
}
