import { toggleReaction } from "@finds/core/device/actions/finds";
import { readReactions } from "@finds/core/device/reads/finds";
import { space } from "@finds/core/look/tokens";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useUserNames } from "@/components/finds/useUserNames";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { showError } from "@/components/ui/Toast";
import { Touchable } from "@/components/ui/Touchable";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";

const ALWAYS_OFFERED = ["👍", "❤️", "🔥", "👎"];
const MORE = "😍 😂 😮 😢 🤔 😋 🎉 👏 🙌 🙏 👀 💯 ⭐ ✅ ❌ ❓ 💡 💰 💸 🎁 📌 📍 🛒 ⏰".split(" ");

export function ReactionsBar({ findId }: { findId: string }): ReactNode {
  const { store, userId } = useDevice();
  const names = useUserNames();
  const [isChoosing, setChoosing] = useState(false);
  const { data: given = [] } = useLocalQuery(["reactions", findId], ["reactions"], () =>
    readReactions(store, findId),
  );
  const byEmoji = new Map(given.map(({ emoji, userIds }) => [emoji, userIds]));
  const toggle = (emoji: string): void =>
    void toggleReaction(store, findId, emoji).catch(showError);
  const nameOf = (id: string): string => (id === userId ? "You" : (names[id] ?? "Someone"));

  return (
    <View>
      <View role="group" aria-label="Reactions" style={styles.row}>
        {[...new Set([...ALWAYS_OFFERED, ...byEmoji.keys()])].map((emoji) => {
          const userIds = byEmoji.get(emoji) ?? [];
          return (
            <Chip
              key={emoji}
              label={userIds.length > 0 ? `${emoji} ${userIds.length}` : emoji}
              selected={userIds.includes(userId)}
              onPress={() => toggle(emoji)}
            />
          );
        })}
        <IconButton
          icon="add-circle-outline"
          color="quietText"
          label="More reactions"
          onPress={() => setChoosing(true)}
        />
      </View>
      {given.map(({ emoji, userIds }) => (
        <Text key={emoji} variant="caption" color="quietText">
          {`${emoji} ${userIds.map(nameOf).join(", ")}`}
        </Text>
      ))}
      <Sheet open={isChoosing} onClose={() => setChoosing(false)} title="React">
        <View style={styles.grid}>
          {MORE.map((emoji) => (
            <Touchable
              key={emoji}
              aria-label={emoji}
              style={styles.choice}
              onPress={() => {
                setChoosing(false);
                toggle(emoji);
              }}
            >
              <Text variant="screenTitle" allowFontScaling={false}>
                {emoji}
              </Text>
            </Touchable>
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  choice: { width: "16.66%", height: 52, alignItems: "center", justifyContent: "center" },
});
