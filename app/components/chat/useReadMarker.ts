import { markChatRead } from "@finds/core/device/actions/messages";
import { firstUnreadSeq } from "@finds/core/device/reads/messages";
import { useIsFocused } from "expo-router";
import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";

function onAppStateChange(notify: () => void): () => void {
  const subscription = AppState.addEventListener("change", notify);
  return () => subscription.remove();
}

const isInForeground = (): boolean => AppState.currentState !== "background";

/**
 * Marks the chat read up to `newestSeq` while a person can see it.
 * Returns the `seq` where their unread messages began when they opened it.
 */
export function useReadMarker(groupId: string, newestSeq: number): number | null {
  const { store } = useDevice();
  const isFocused = useIsFocused();
  const isSeen = useSyncExternalStore(onAppStateChange, isInForeground) && isFocused;
  const { data: unreadFrom } = useLocalQuery(
    ["firstUnread", groupId],
    ["messages", "readMarkers"],
    (store) => firstUnreadSeq(store, groupId),
    { gcTime: 0 },
  );
  const [openedAt, setOpenedAt] = useState(unreadFrom);
  if (openedAt === undefined && unreadFrom !== undefined) setOpenedAt(unreadFrom);

  useEffect(() => {
    if (!isSeen || unreadFrom == null || newestSeq < unreadFrom) return;
    markChatRead(store, groupId, newestSeq).catch(showError);
  }, [store, groupId, isSeen, unreadFrom, newestSeq]);

  return openedAt ?? null;
}
