import { readableDomain } from "@finds/core/links/readableDomain";
import { space } from "@finds/core/look/tokens";
import { formatPrice } from "@finds/core/money/prices";
import type { Find } from "@finds/core/records/types";
import { highlight } from "@finds/core/search/highlight";
import type { Hit, Snippet, Span } from "@finds/core/search/result";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { router } from "expo-router";
import { memo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, Text as InlineText, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/theme";
import { FIND_KINDS } from "./findKinds";
import { FindPicture } from "./FindPicture";
import { RetryUploadButton, StatusBadge, useFindStatus } from "./FindStatus";
import { useUserNames } from "./useUserNames";

interface FindCardProps {
  hit: Hit;
  queryText?: string;
  /** Defaults to opening the find, which pulls first if it isn't on the device yet. */
  onPress?: (find: Find) => void;
  onLongPress?: (find: Find) => void;
}

const PICTURE_SIZE = 72;
const MOST_REACTIONS = 4;
const SNIPPET_LABELS: Record<Snippet["field"], string> = {
  tags: "Tag",
  brand: "Brand",
  placeName: "Place",
  fileName: "File",
  url: "Link",
  note: "Note",
  comments: "Comment",
};

const openFind = ({ id }: Find): void => router.push(`/finds/${id}`);
const joined = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(" · ");

function distanceLabel(km: number): string {
  if (km < 0.995) return `${Math.round(km * 100) * 10} m`;
  return `${km < 10 ? km.toFixed(1) : Math.round(km)} km`;
}

function Marked({ spans }: { spans: Span[] }): ReactNode {
  const { colors } = useTheme();
  const mark = { backgroundColor: colors.highlight, color: colors.text };
  return spans.map(({ text, match }, index) =>
    match ? (
      <InlineText key={index} style={mark}>
        {text}
      </InlineText>
    ) : (
      text
    ),
  );
}

export const FindCard = memo(function FindCard(props: FindCardProps): ReactNode {
  const { hit, queryText, onPress = openFind, onLongPress } = props;
  const { find, snippet, reactions, distanceKm } = hit;
  const status = useFindStatus(find);
  const finder = useUserNames()[find.foundById];
  const price =
    find.priceMinor !== null && find.currency && formatPrice(find.priceMinor, find.currency);
  const place = find.placeName !== find.title && find.placeName;
  const origin = joined(find.brand, find.domain && readableDomain(find.domain), place);
  const date = format(find.foundAt, isThisYear(find.foundAt) ? "d MMM" : "d MMM yyyy");

  return (
    <View>
      <Card
        testID="find-card"
        style={styles.card}
        onPress={() => onPress(find)}
        onLongPress={onLongPress && (() => onLongPress(find))}
      >
        <FindPicture find={find} size={PICTURE_SIZE} />
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={2}>
            {queryText ? <Marked spans={highlight(find.title, queryText)} /> : find.title}
          </Text>
          {snippet && (
            <Text variant="caption" color="quietText" numberOfLines={2}>
              {SNIPPET_LABELS[snippet.field]}: <Marked spans={snippet.spans} />
            </Text>
          )}
          <Text variant="caption" color="quietText" numberOfLines={1}>
            {price ? <Text variant="label">{price}</Text> : null}
            {price ? origin && ` · ${origin}` : origin || FIND_KINDS[find.type].label}
          </Text>
          <Text variant="caption" color="quietText" numberOfLines={1}>
            {joined(distanceKm !== null && distanceLabel(distanceKm), finder, date)}
          </Text>
          {(reactions.length > 0 || status !== "synced") && (
            <View style={styles.footer}>
              {reactions.slice(0, MOST_REACTIONS).map(({ emoji, count }) => (
                <Text key={emoji} variant="caption">{`${emoji} ${count}`}</Text>
              ))}
              <StatusBadge find={find} status={status} />
            </View>
          )}
        </View>
      </Card>
      {status === "failed" && find.fileId && (
        <RetryUploadButton fileId={find.fileId} style={styles.retry} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: 2 },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  retry: { position: "absolute", right: space.xs, bottom: space.xs },
});
