import { space } from "@finds/core/look/tokens";
import type { Find } from "@finds/core/records/types";
import type { Hit } from "@finds/core/search/result";
import { router } from "expo-router";
import { memo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { cardLines } from "./cardLines";
import { CardTexts } from "./CardTexts";
import { FindPicture } from "./FindPicture";
import { RetryUploadButton, StatusBadge, statusOf } from "./FindStatus";
import type { CardLookups } from "./useCardLookups";

interface FindCardProps {
  hit: Hit;
  lookups: CardLookups;
  queryText?: string;
  /** Defaults to opening the find, which pulls first if it isn't on the device yet. */
  onPress?: (find: Find) => void;
  onLongPress?: (find: Find) => void;
}

const PICTURE_SIZE = 72;
/** The picture with the card's padding and border. */
export const LEAST_CARD_HEIGHT = PICTURE_SIZE + 2 * (space.lg + 1);

const openFind = ({ id }: Find): void => router.push(`/finds/${id}`);

export const FindCard = memo(function FindCard(props: FindCardProps): ReactNode {
  const { hit, lookups, queryText, onPress = openFind, onLongPress } = props;
  const { find } = hit;
  const status = statusOf(find, lookups.unsent);

  const card = (
    <Card
      testID="find-card"
      style={styles.card}
      onPress={() => onPress(find)}
      onLongPress={onLongPress && (() => onLongPress(find))}
    >
      <FindPicture find={find} size={PICTURE_SIZE} />
      <CardTexts
        lines={cardLines(hit, lookups.names[find.foundById], queryText)}
        badge={status !== "synced" && <StatusBadge find={find} status={status} />}
      />
    </Card>
  );
  if (status !== "failed" || !find.fileId) return card;
  return (
    <View>
      {card}
      <RetryUploadButton fileId={find.fileId} style={styles.retry} />
    </View>
  );
});

const styles = StyleSheet.create({
  // A browser's button is otherwise only as wide as its content.
  card: { width: "100%", flexDirection: "row", alignItems: "center", gap: space.md },
  retry: { position: "absolute", right: space.xs, bottom: space.xs },
});
