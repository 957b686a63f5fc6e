import { shareKeyOf } from "@finds/core/finds/shares";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { goBack, Screen } from "@/components/ui/Screen";
import { EmptyState, LoadingState } from "@/components/ui/States";
import { useSession } from "@/context/session";
import { dropIncomingShares, incomingSharesChanged, readIncomingShares } from "./incomingShares";
import { SharedFind } from "./SharedFind";

/** Goes through what other apps have shared, one find at a time. */
export function WaitingShares(): ReactNode {
  const { data: shares, refetch } = useQuery({
    queryKey: ["incomingShares"],
    queryFn: readIncomingShares,
    networkMode: "always",
    gcTime: 0,
  });
  useEffect(() => incomingSharesChanged.subscribe(() => void refetch()), [refetch]);
  // Leaving is declining. When a session ends instead, the shares wait for the next sign-in.
  const session = useSession();
  useEffect(
    () => () => {
      if (session.state.phase === "signedIn") void readIncomingShares().then(dropIncomingShares);
    },
    [session],
  );

  const [share, ...rest] = shares ?? [];
  if (!share) {
    return (
      <Screen title="Add a find">
        {shares ? (
          <EmptyState
            icon="share-outline"
            title="Nothing was shared"
            message="Share a link, text or file from another app to Finds."
            action={{ label: "Go back", onPress: goBack }}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <SharedFind
      key={shareKeyOf(share)}
      share={share}
      waiting={rest.length}
      onDone={async (next) => {
        await dropIncomingShares([share]);
        if (rest.length === 0) router.replace(next);
      }}
    />
  );
}
