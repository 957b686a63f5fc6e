import type { ThreadRow } from "@finds/core/chat/threadRows";
import { space } from "@finds/core/look/tokens";
import { useMemo, useRef, useState } from "react";
import type { ReactNode } from "react";
import { FlatList, Platform, StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/States";
import { useTheme } from "@/context/theme";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { Composer } from "./Composer";
import { MessageRow } from "./MessageRow";
import { MessageSheets } from "./MessageSheets";
import type { MessageChoice } from "./MessageSheets";
import { useReadMarker } from "./useReadMarker";
import { useThread } from "./useThread";

const PAGE_SIZE = 50;
/** Scrolled back further than this, the reader stays put when a message arrives. */
const AT_LATEST_PX = 120;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: AT_LATEST_PX };

export function ChatSegment({ groupId }: { groupId: string }): ReactNode {
  const { colors } = useTheme();
  const { online } = useSyncStatus();
  const { query, rows, showOlder } = useThread({ groupId, findId: null }, PAGE_SIZE);
  const newestFirst = useMemo(() => [...rows].reverse(), [rows]);
  const newestSeq = newestFirst.find((row) => row.message.seq !== null)?.message.seq ?? 0;
  const unreadFrom = useReadMarker(groupId, newestSeq);
  const [choice, setChoice] = useState<MessageChoice | null>(null);
  const [isScrolledBack, setScrolledBack] = useState(false);
  const list = useRef<FlatList<ThreadRow>>(null);
  const showLatest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : query.isPending ? (
          <LoadingState />
        ) : rows.length === 0 ? (
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="Say hello. Everyone in the group will see it."
          />
        ) : (
          <FlatList
            ref={list}
            testID="chat"
            inverted
            data={newestFirst}
            keyExtractor={(row) => row.message.id}
            renderItem={({ item }) => (
              <MessageRow
                {...item}
                opensUnread={unreadFrom !== null && item.message.seq === unreadFrom}
                onChoose={setChoice}
              />
            )}
            extraData={unreadFrom}
            initialNumToRender={15}
            windowSize={7}
            onEndReached={showOlder}
            onEndReachedThreshold={2}
            onScroll={({ nativeEvent }) =>
              setScrolledBack(nativeEvent.contentOffset.y > AT_LATEST_PX)
            }
            maintainVisibleContentPosition={KEEP_PLACE}
            // In a browser any scroll, even one that a new message causes, would end the typing.
            keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.messages}
          />
        )}
        {isScrolledBack && (
          <IconButton
            icon="chevron-down"
            label="Show the latest messages"
            onPress={showLatest}
            style={[
              styles.latest,
              { backgroundColor: colors.surface, borderColor: colors.fieldOutline },
            ]}
          />
        )}
      </View>
      <View style={styles.footer}>
        {online === false && (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            message="Offline. Messages will send later."
          />
        )}
        <Composer groupId={groupId} findId={null} label="Message" onSent={showLatest} />
      </View>
      <MessageSheets choice={choice} onChoose={setChoice} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  messages: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  latest: { position: "absolute", right: space.lg, bottom: space.sm, borderWidth: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
