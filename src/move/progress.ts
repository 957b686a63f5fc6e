/** Hears how far a step has come. The last call for a step has `done` equal to `total`. */
export type Progress = (step: string, done: number, total: number) => void;

const BETWEEN_LINES_MS = 2000;

/** Whole lines, so that they read as well in a log as in a terminal. */
export function printedProgress(): Progress {
  let printedAt = Date.now();
  return (step, done, total) => {
    if (done < total && Date.now() - printedAt < BETWEEN_LINES_MS) return;
    printedAt = Date.now();
    console.log(`${step}: ${done.toLocaleString("en")} of ${total.toLocaleString("en")}`);
  };
}
