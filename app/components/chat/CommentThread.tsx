import { space } from "@finds/core/look/tokens";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { Composer } from "./Composer";
import { MessageRow } from "./MessageRow";
import { MessageSheets } from "./MessageSheets";
import type { MessageChoice } from "./MessageSheets";
import { useThread } from "./useThread";

const PAGE_SIZE = 20;

/** A plain column for a screen that scrolls, so it pages by a button instead of by scrolling. */
export function CommentThread({ groupId, findId }: { groupId: string; findId: string }): ReactNode {
  const { query, rows, showOlder } = useThread({ groupId, findId }, PAGE_SIZE);
  const [choice, setChoice] = useState<MessageChoice | null>(null);
  return (
    <View style={styles.thread}>
      <SectionHeader icon="chatbubble-outline" title="Comments" />
      <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
      {query.data?.hasOlder && (
        <Button variant="plain" label="Show earlier comments" onPress={showOlder} />
      )}
      {rows.length > 0 ? (
        <View style={styles.comments}>
          {rows.map((row) => (
            <MessageRow key={row.message.id} {...row} onChoose={setChoice} />
          ))}
        </View>
      ) : (
        query.isSuccess && <Text color="quietText">No comments yet. What do you think of it?</Text>
      )}
      <Composer key={findId} groupId={groupId} findId={findId} label="Add a comment" />
      <MessageSheets choice={choice} onChoose={setChoice} />
    </View>
  );
}

const styles = StyleSheet.create({ thread: { gap: space.md }, comments: { marginTop: -space.md } });
