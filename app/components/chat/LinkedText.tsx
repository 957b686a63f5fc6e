import { linksIn } from "@finds/core/links/sharedText";
import { Link } from "expo-router";
import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { Text } from "@/components/ui/Text";
import type { TextProps } from "@/components/ui/Text";
import { useTheme } from "@/context/theme";

/** A person's text as it is, with its web addresses tappable. */
export function LinkedText({ text, ...rest }: TextProps & { text: string }): ReactNode {
  const { colors } = useTheme();
  const links = linksIn(text);
  return (
    <Text {...rest}>
      {links.flatMap(({ start, end, url }, index) => [
        text.slice(links[index - 1]?.end ?? 0, start),
        <Link
          key={start}
          href={url as Href}
          target="_blank"
          rel="noopener noreferrer"
          style={{ color: colors.accentText, textDecorationLine: "underline" }}
        >
          {text.slice(start, end)}
        </Link>,
      ])}
      {text.slice(links.at(-1)?.end ?? 0)}
    </Text>
  );
}
