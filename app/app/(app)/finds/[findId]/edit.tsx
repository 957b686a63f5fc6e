import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditFind } from "@/components/addFind/EditFind";
import { WithFind } from "@/components/findDetail/WithFind";

export default function EditFindRoute(): ReactNode {
  const { findId } = useLocalSearchParams<{ findId: string }>();
  return (
    <WithFind findId={findId} outlivesDelete>
      {(detail) => <EditFind {...detail} />}
    </WithFind>
  );
}
