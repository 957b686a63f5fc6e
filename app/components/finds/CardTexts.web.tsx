import { space } from "@finds/core/look/tokens";
import type { Span } from "@finds/core/search/result";
import type { CSSProperties, ReactNode } from "react";
import { typeStyle } from "@/components/ui/typography";
import type { TextVariant } from "@/components/ui/typography";
import { useTheme } from "@/context/theme";
import type { CardTextsProps } from "./cardLines";

/** Plain elements: every keystroke refills these, and react-native-web's cost several times more. */
export function CardTexts({ lines, badge }: CardTextsProps): ReactNode {
  const { title, snippet, price, origin, found, reactions } = lines;
  const { colors } = useTheme();
  const ink = { color: colors.text };
  const mark = { ...ink, backgroundColor: colors.highlight };
  const marked = (spans: Span[]): ReactNode =>
    spans.map(({ text, match }, index) =>
      match ? (
        <span key={index} style={mark}>
          {text}
        </span>
      ) : (
        text
      ),
    );

  return (
    <div style={{ ...styles.texts, color: colors.quietText }}>
      <div dir="auto" style={{ ...styles.title, ...ink }}>
        {marked(title)}
      </div>
      {snippet && (
        <div dir="auto" style={styles.snippet}>
          {marked(snippet)}
        </div>
      )}
      <div dir="auto" style={styles.oneLine}>
        {price !== null && <span style={{ ...styles.price, ...ink }}>{price}</span>}
        {origin}
      </div>
      <div dir="auto" style={styles.oneLine}>
        {found}
      </div>
      {(reactions.length > 0 || badge) && (
        <div style={{ ...styles.footer, ...ink }}>
          {reactions.map((reaction, index) => (
            <span key={index}>{reaction}</span>
          ))}
          {badge}
        </div>
      )}
    </div>
  );
}

function font(variant: TextVariant): CSSProperties {
  const { fontFamily, fontSize, lineHeight } = typeStyle(variant);
  return { fontFamily, fontSize, lineHeight: `${lineHeight}px`, fontWeight: "normal" };
}

const LINE_GAP = 2;

const twoLines: CSSProperties = {
  display: "-webkit-box",
  WebkitBoxOrient: "vertical",
  WebkitLineClamp: 2,
  overflow: "clip",
  whiteSpace: "pre-wrap",
  overflowWrap: "break-word",
};

const styles = {
  texts: { ...font("caption"), flex: 1, minWidth: 0, textAlign: "start" },
  title: { ...font("strong"), ...twoLines },
  snippet: { ...twoLines, marginTop: LINE_GAP },
  oneLine: {
    marginTop: LINE_GAP,
    overflow: "clip",
    textOverflow: "ellipsis",
    whiteSpace: "nowrap",
  },
  price: font("label"),
  footer: {
    marginTop: LINE_GAP,
    display: "flex",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
} satisfies Record<string, CSSProperties>;
