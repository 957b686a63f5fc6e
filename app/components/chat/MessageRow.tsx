import type { ThreadRow } from "@finds/core/chat/threadRows";
import { retryMessage } from "@finds/core/device/actions/messages";
import type { ThreadMessage } from "@finds/core/device/reads/messages";
import { formatMoment } from "@finds/core/events/zones";
import { radius, space } from "@finds/core/look/tokens";
import { memo, useState } from "react";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { showError } from "@/components/ui/Toast";
import { Touchable } from "@/components/ui/Touchable";
import { useDevice } from "@/context/device";
import { useTheme } from "@/context/theme";
import { dayName, Divider } from "./Divider";
import { LinkedText } from "./LinkedText";
import type { MessageChoice } from "./MessageSheets";

interface MessageRowProps extends ThreadRow {
  opensUnread?: boolean;
  onChoose: (choice: MessageChoice) => void;
}

const AVATAR_SIZE = 32;

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const { message, opensDay, opensRun, opensUnread, isLate, onChoose } = props;
  const { isOwn, author, state } = message;
  const { colors } = useTheme();
  const [isPointedAt, setPointedAt] = useState(false);
  const isNamed = !isOwn && (opensRun || opensUnread);
  const time = formatMoment(message.sentAt, { timeStyle: "short" });
  const showOptions = (): void => onChoose({ message, step: "options" });
  const fill = colors[state === "failed" ? "dangerTint" : isOwn ? "accentTint" : "surface"];
  const stamp = (
    <View style={styles.stamp}>
      {state === "queued" && <Icon name="time-outline" size={13} color="quietText" />}
      <Text variant="caption" color="quietText">
        {state === "queued" ? "Queued" : isLate ? `${dayName(message.sentAt)}, ${time}` : time}
      </Text>
    </View>
  );

  return (
    <View testID="message">
      {opensDay && <Divider label={dayName(message.sentAt)} />}
      {opensUnread && <Divider label="New messages" accent />}
      <View
        onPointerEnter={() => setPointedAt(true)}
        onPointerLeave={() => setPointedAt(false)}
        style={[styles.row, isOwn && styles.ownRow, (opensRun || opensUnread) && styles.apart]}
      >
        {!isOwn && (
          <View style={styles.avatar}>
            {isNamed && <Avatar person={author} size={AVATAR_SIZE} />}
          </View>
        )}
        {/* It holds links, so keyboards and screen readers use the button beside it instead. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={showOptions}
          style={[
            styles.bubble,
            { backgroundColor: fill, borderColor: isOwn ? fill : colors.outline },
          ]}
        >
          {isNamed && (
            <View style={styles.byline}>
              <Text variant="label" color="accentText" numberOfLines={1} style={styles.text}>
                {author.displayName}
              </Text>
              {stamp}
            </View>
          )}
          <View style={styles.content}>
            <LinkedText testID="message-text" text={message.text} style={styles.text} />
            {!isNamed && stamp}
          </View>
        </Pressable>
        <Touchable
          aria-label={`Options for ${isOwn ? "your" : `${author.displayName}'s`} message at ${time}`}
          onPress={showOptions}
          onFocus={() => setPointedAt(true)}
          onBlur={() => setPointedAt(false)}
          style={styles.options}
        >
          {isPointedAt && <Icon name="ellipsis-horizontal" size={18} color="quietText" />}
        </Touchable>
      </View>
      {state === "failed" && <Failure message={message} onChoose={onChoose} />}
    </View>
  );
});

function Failure({
  message,
  onChoose,
}: { message: ThreadMessage } & Pick<MessageRowProps, "onChoose">): ReactNode {
  const { store } = useDevice();
  return (
    <View style={styles.failure}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text role="alert" variant="label" color="danger">
        Failed to send
      </Text>
      <Button
        variant="plain"
        label="Retry"
        onPress={() => void retryMessage(store, message.id).catch(showError)}
      />
      <Button
        variant="plain"
        label="Delete"
        onPress={() => onChoose({ message, step: "delete" })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", paddingTop: space.xs },
  ownRow: { flexDirection: "row-reverse" },
  apart: { paddingTop: space.md },
  avatar: { width: AVATAR_SIZE, marginRight: space.sm },
  bubble: {
    flexShrink: 1,
    maxWidth: 480,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.card,
    cursor: "auto",
  },
  byline: { flexDirection: "row", alignItems: "center", gap: space.sm },
  content: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: space.sm },
  text: { flexShrink: 1, maxWidth: "100%" },
  stamp: { flexDirection: "row", alignItems: "center", gap: 2, marginLeft: "auto" },
  options: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  failure: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
});
