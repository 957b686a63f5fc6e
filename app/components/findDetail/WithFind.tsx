import { readFind } from "@finds/core/device/reads/finds";
import type { FindDetail } from "@finds/core/device/reads/finds";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactNode } from "react";
import { goBack, Screen } from "@/components/ui/Screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/States";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";

const TOPICS = ["finds", "files", "findCollections", "collections", "groups"] as const;

interface WithFindProps {
  findId: string;
  /** Keeps a form on screen if someone deletes its find, so that nothing typed vanishes. */
  outlivesDelete?: boolean;
  children: (detail: FindDetail) => ReactNode;
}

/** A link or the server's search can lead to a find that hasn't been pulled, so it pulls first. */
export function WithFind({ findId, outlivesDelete, children }: WithFindProps): ReactNode {
  const { sync } = useDevice();
  const detail = useLocalQuery(["find", findId], TOPICS, (store) => readFind(store, findId));
  const pull = useQuery({
    queryKey: ["pullFor", findId],
    async queryFn() {
      const caughtUp = await sync.syncer.sync();
      await detail.refetch();
      return caughtUp;
    },
    enabled: detail.data === null,
    networkMode: "always",
    gcTime: 0,
  });

  const [lastSeen, setLastSeen] = useState<FindDetail>();
  if (outlivesDelete && detail.data && !lastSeen) setLastSeen(detail.data);

  const shown = detail.data ?? lastSeen;
  if (shown) return children(shown);
  return (
    <Screen title="Find">
      {detail.error ? (
        <ErrorState error={detail.error} onRetry={detail.refetch} />
      ) : pull.data === undefined ? (
        <LoadingState />
      ) : pull.data ? (
        <EmptyState
          icon="trash-outline"
          title="This find is gone"
          message="It was deleted, or it's in a group that you aren't in."
          action={{ label: "Go back", onPress: goBack }}
        />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="This find isn't on this device"
          message="It may have been deleted, or may arrive once you're back online."
          action={{ label: "Try again", onPress: pull.refetch }}
        />
      )}
    </Screen>
  );
}
