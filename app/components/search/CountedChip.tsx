import { countLabel } from "@finds/core/search/language/labels";
import type { SearchQuery } from "@finds/core/search/query";
import type { ReactNode } from "react";
import { Chip } from "@/components/ui/Chip";
import { useDeviceSearch } from "./useDeviceSearch";

interface CountedChipProps {
  label: string;
  /** The search that choosing it would make. */
  query: SearchQuery;
  selected: boolean;
  onPress: () => void;
}

export function CountedChip({ label, query, ...chip }: CountedChipProps): ReactNode {
  const total = useDeviceSearch(query)?.total;
  return <Chip label={`${label} · ${total === undefined ? "…" : countLabel(total)}`} {...chip} />;
}
