import type { FindType } from "@finds/core/records/types";
import { UNSORTED } from "@finds/core/search/query";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { NewFind } from "@/components/addFind/NewFind";
import { TypePicker } from "@/components/addFind/TypePicker";
import { goBack } from "@/components/ui/Screen";

export default function AddFindRoute(): ReactNode {
  const { groupId, collectionId = UNSORTED } = useLocalSearchParams<{
    groupId?: string;
    collectionId?: string;
  }>();
  const [type, setType] = useState<FindType>();
  if (!type) return <TypePicker onPick={setType} />;
  const destinations = groupId
    ? { [groupId]: collectionId === UNSORTED ? [] : [collectionId] }
    : undefined;
  return (
    <NewFind
      prefill={{ type }}
      destinations={destinations}
      onBack={() => setType(undefined)}
      onSaved={goBack}
    />
  );
}
