import type { CollectionNode } from "@finds/core/collections/tree";
import { space } from "@finds/core/look/tokens";
import { UNSORTED } from "@finds/core/search/query";
import { findsLabel } from "@finds/core/search/language/labels";
import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CollectionMenu } from "./CollectionMenu";
import { NewCollectionSheet } from "./NewCollectionSheet";
import { CollectionRow } from "./CollectionRow";
import { openCollection, useFindCounts } from "./useCollections";
import type { Tree } from "./useCollections";

interface CollectionLinksProps {
  groupId: string;
  tree: Tree;
  /** Shows this collection's children. Without it, the group's whole tree and Unsorted. */
  parent?: CollectionNode;
}

/** Drawing hundreds of rows at once would hold up opening the group. */
const FIRST_ROWS = 40;

export function CollectionLinks({ groupId, tree, parent }: CollectionLinksProps): ReactNode {
  const counts = useFindCounts(groupId);
  const [isAdding, setAdding] = useState(false);
  const [rows, setRows] = useState(FIRST_ROWS);
  const nodes = parent?.children ?? [...tree.values()];
  const countIn = (id: string): string | undefined => counts && findsLabel(counts[id] ?? 0);

  return (
    <View style={{ gap: space.xs }}>
      {(!parent || nodes.length > 0) && (
        <Card padding="rows" style={{ paddingRight: space.xs }}>
          {nodes.slice(0, rows).map((node) => (
            <CollectionRow
              key={node.collection.id}
              title={node.collection.name}
              detail={countIn(node.collection.id)}
              depth={parent ? 0 : node.depth}
              onPress={() => openCollection(groupId, node.collection.id)}
              trailing={<CollectionMenu node={node} tree={tree} />}
            />
          ))}
          {nodes.length > rows && (
            <CollectionRow
              icon="chevron-down"
              title={`Show ${nodes.length - rows} more`}
              onPress={() => setRows(Infinity)}
            />
          )}
          {!parent && (
            <CollectionRow
              icon="file-tray-outline"
              title="Unsorted"
              detail={countIn(UNSORTED)}
              onPress={() => openCollection(groupId, UNSORTED)}
            />
          )}
        </Card>
      )}
      <Button
        variant="plain"
        icon="add"
        label={parent ? "Add sub-collection" : "Add collection"}
        style={{ alignSelf: "flex-start" }}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <NewCollectionSheet
          groupId={groupId}
          parent={parent?.collection}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}
