import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/context/theme";
import { Text } from "./Text";
import { TONES } from "./tones";
import type { Tone } from "./tones";

interface Person {
  displayName: string;
  avatarUrl?: string | null;
}

const AVATAR_TONES = Object.keys(TONES) as Tone[];

function initials(name: string, count: number): string {
  const firstLetters = name.match(/(?<![\p{L}\p{N}\p{M}'’])[\p{L}\p{N}]/gu) ?? Array.from(name);
  return firstLetters.slice(0, count).join("").toUpperCase();
}

function toneOf(name: string): Tone {
  const sum = Array.from(name).reduce(
    (total, letter) => (total * 31 + letter.charCodeAt(0)) % 997,
    0,
  );
  return AVATAR_TONES[sum % AVATAR_TONES.length] ?? "accent";
}

interface AvatarProps {
  person: Person;
  size?: number;
  /** Groups are tiles, so that they don't look like people. */
  shape?: "disc" | "tile";
}

export function Avatar({ person, size = 36, shape }: AvatarProps): ReactNode {
  const { displayName, avatarUrl } = person;
  const text = initials(displayName, size < 32 ? 1 : 2);
  return (
    <Monogram size={size} shape={shape} tone={toneOf(displayName)} text={text}>
      {avatarUrl ? (
        <Image accessibilityLabel="" source={avatarUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </Monogram>
  );
}

const STACK = { size: 24, max: 4 };

export function AvatarStack({ people }: { people: readonly Person[] }): ReactNode {
  const { size, max } = STACK;
  const { colors } = useTheme();
  const shown = people.slice(0, max);
  const more = people.length - shown.length;
  const names = shown.map((person) => person.displayName).join(", ");
  const ring = [styles.ring, { borderColor: colors.surface, borderRadius: size }];
  if (shown.length === 0) return null;
  return (
    <View role="img" aria-label={more ? `${names} and ${more} more` : names} style={styles.stack}>
      {shown.map((person, index) => (
        <View key={index} style={ring}>
          <Avatar person={person} size={size} />
        </View>
      ))}
      {more > 0 && (
        <View style={ring}>
          <Monogram size={size} tone="neutral" text={`+${Math.min(more, 99)}`} />
        </View>
      )}
    </View>
  );
}

interface MonogramProps extends Pick<AvatarProps, "shape"> {
  size: number;
  tone: Tone;
  text: string;
  children?: ReactNode;
}

function Monogram({ size, shape, tone, text, children }: MonogramProps): ReactNode {
  const { colors } = useTheme();
  const outline = { width: size, height: size, borderRadius: size / (shape === "tile" ? 4 : 2) };
  return (
    <View
      aria-hidden
      style={[styles.monogram, outline, { backgroundColor: colors[TONES[tone].tint] }]}
    >
      <Text
        variant="label"
        color={TONES[tone].ink}
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.38), lineHeight: size }}
      >
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  stack: { flexDirection: "row", paddingRight: 6 },
  ring: { borderWidth: 2, marginRight: -6 },
});
