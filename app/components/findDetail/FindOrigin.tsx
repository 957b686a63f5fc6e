import { pathTo } from "@finds/core/collections/tree";
import type { FindDetail } from "@finds/core/device/reads/finds";
import { deviceGazetteer } from "@finds/core/places/deviceTowns";
import { townNear } from "@finds/core/places/townLabels";
import type { Position } from "@finds/core/records/types";
import { UNSORTED } from "@finds/core/search/query";
import { format } from "date-fns/format";
import { useState } from "react";
import type { ReactNode } from "react";
import { openCollection, useCollectionTree } from "@/components/collections/useCollections";
import { useUserNames } from "@/components/finds/useUserNames";
import { PlaceMap } from "@/components/map/PlaceMap";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useLocalQuery } from "@/hooks/useLocalQuery";

const HOW = { app: "", share: " · shared from another app", extension: " · saved in the browser" };

function FoundWhere(position: Position): ReactNode {
  const [showsMap, setShowsMap] = useState(false);
  const { data: town } = useLocalQuery(["townNear", position], [], async () =>
    townNear(await deviceGazetteer(), position),
  );
  const title = town
    ? `Found near ${town}`
    : `Found at ${position.lat.toFixed(3)}, ${position.lng.toFixed(3)}`;
  return (
    <>
      <ListRow icon="footsteps-outline" title={title} chevron onPress={() => setShowsMap(true)} />
      <Sheet open={showsMap} onClose={() => setShowsMap(false)} title={title}>
        <PlaceMap position={position} />
      </Sheet>
    </>
  );
}

/** Who found it, when and where, and where it is filed. */
export function FindOrigin({ find, collectionIds }: FindDetail): ReactNode {
  const { groupId, foundLat, foundLng } = find;
  const finder = useUserNames()[find.foundById] ?? "a former member";
  const tree = useCollectionTree(groupId).data;
  const filings = collectionIds.map((id) => {
    const node = tree?.get(id);
    return {
      id,
      path: node
        ? pathTo(node)
            .map(({ name }) => name)
            .join(" › ")
        : "",
    };
  });
  return (
    <Card padding="rows">
      <ListRow
        icon="person-outline"
        title={`Found by ${finder}`}
        detail={format(find.foundAt, "d MMM yyyy, HH:mm") + HOW[find.source]}
      />
      {foundLat !== null && foundLng !== null && <FoundWhere lat={foundLat} lng={foundLng} />}
      {(filings.length > 0 ? filings : [{ id: UNSORTED, path: "Unsorted" }]).map(({ id, path }) => (
        <ListRow
          key={id}
          icon="folder-outline"
          title={path}
          chevron
          onPress={() => openCollection(groupId, id)}
        />
      ))}
    </Card>
  );
}
