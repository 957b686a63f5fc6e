import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { goBack, Screen } from "@/components/ui/Screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/States";
import { useSyncStatus } from "@/hooks/useSyncStatus";

interface EventUnavailableProps {
  query: UseQueryResult;
  missing: "event" | "group";
}

/** What an event screen shows until it has something to show. A link may be opened before its event is pulled. */
export function EventUnavailable({ query, missing }: EventUnavailableProps): ReactNode {
  const { online, progress } = useSyncStatus();
  return (
    <Screen title="Event">
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : query.isPending || online === null || progress !== null ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={`This ${missing} isn't here`}
          message={
            online
              ? "It was deleted, or you aren't in its group."
              : "It was deleted, or hasn't reached this device yet."
          }
          action={{ label: "Go back", onPress: goBack }}
        />
      )}
    </Screen>
  );
}
