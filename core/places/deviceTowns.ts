import type { Gazetteer } from "./gazetteer";

/** Towns of 5,000 inhabitants or more. It is large, so it loads when a place is first asked for. */
export async function deviceGazetteer(): Promise<Gazetteer> {
  return (await import("./towns.generated.json")).default;
}
