import type { Hit } from "@finds/core/search/result";
import type { ReactElement } from "react";

export interface HitListProps {
  hits: Hit[];
  /** Names the search. When it changes, the list goes back to its top. */
  search: string;
  renderHit: (hit: Hit) => ReactElement;
  header: ReactElement;
  footer: ReactElement;
  onEndReached: () => void;
}
