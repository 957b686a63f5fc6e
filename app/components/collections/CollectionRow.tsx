import { space } from "@finds/core/look/tokens";
import type { ComponentProps, ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";

type CollectionRowProps = ComponentProps<typeof ListRow> & { depth?: number };

export function CollectionRow({ depth = 0, ...row }: CollectionRowProps): ReactNode {
  return <ListRow icon="folder-outline" style={{ paddingLeft: depth * space.lg }} {...row} />;
}
