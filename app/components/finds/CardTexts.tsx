import { space } from "@finds/core/look/tokens";
import type { Span } from "@finds/core/search/result";
import type { ReactNode } from "react";
import { StyleSheet, Text as InlineText, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/theme";
import type { CardTextsProps } from "./cardLines";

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

export function CardTexts({ lines, badge }: CardTextsProps): ReactNode {
  const { title, snippet, price, origin, found, reactions } = lines;
  return (
    <View style={styles.texts}>
      <Text variant="strong" numberOfLines={2}>
        <Marked spans={title} />
      </Text>
      {snippet && (
        <Text variant="caption" color="quietText" numberOfLines={2}>
          <Marked spans={snippet} />
        </Text>
      )}
      <Text variant="caption" color="quietText" numberOfLines={1}>
        {price !== null && <Text variant="label">{price}</Text>}
        {origin}
      </Text>
      <Text variant="caption" color="quietText" numberOfLines={1}>
        {found}
      </Text>
      {(reactions.length > 0 || badge) && (
        <View style={styles.footer}>
          {reactions.map((reaction, index) => (
            <Text key={index} variant="caption">
              {reaction}
            </Text>
          ))}
          {badge}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
});
