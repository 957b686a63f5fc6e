import { findFromShare } from "@finds/core/finds/save";
import { prefillFrom, shareKeyOf } from "@finds/core/finds/shares";
import type { Share } from "@finds/core/finds/shares";
import { findTypeFor } from "@finds/core/uploads/fileTypes";
import { useState } from "react";
import type { ReactNode } from "react";
import { NewFind } from "@/components/addFind/NewFind";
import { Button } from "@/components/ui/Button";
import { errorMessage } from "@/components/ui/errorMessage";
import { Screen } from "@/components/ui/Screen";
import { EmptyState, LoadingState } from "@/components/ui/States";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { attach } from "@/platform/pickers";

interface SharedFindProps {
  share: Share;
  /** How many more shares wait behind this one. */
  waiting?: number;
  /** `next` is where the person would go if nothing else waits. */
  onDone: (next: string) => unknown;
}

export function SharedFind({ share, waiting = 0, onDone }: SharedFindProps): ReactNode {
  const shareKey = shareKeyOf(share);
  const [savesAgain, setSavesAgain] = useState(false);
  const { data, error } = useLocalQuery(
    ["share", shareKey],
    [],
    async (store) => ({
      saved: await findFromShare(store, shareKey),
      attachment: share.file ? await attach(share.file) : null,
    }),
    { gcTime: 0, retry: false },
  );

  if (!data) {
    const skip = { label: waiting > 0 ? "Skip it" : "Close", onPress: () => onDone("/") };
    return (
      <Screen title="Add a find">
        {error ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={errorMessage(error)}
            message="Nothing was saved."
            action={skip}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const { saved, attachment } = data;
  if (saved && !savesAgain) {
    return (
      <Screen title="Add a find">
        <EmptyState
          icon="checkmark-circle-outline"
          title="You've already saved this"
          message={saved.title}
          action={{ label: "Open it", onPress: () => onDone(`/finds/${saved.id}`) }}
        >
          <Button variant="plain" label="Save it again" onPress={() => setSavesAgain(true)} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <NewFind
      prefill={{
        type: "link",
        ...prefillFrom(share),
        ...(attachment && { type: findTypeFor(attachment.mime) }),
      }}
      attachment={attachment}
      shareKey={shareKey}
      subtitle={waiting > 0 ? `${waiting} more after this one` : undefined}
      onSaved={(groupId) => onDone(`/groups/${groupId}?segment=finds`)}
    />
  );
}
