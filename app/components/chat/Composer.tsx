import { keepUnsentText, readUnsentText } from "@finds/core/chat/unsentText";
import { sendMessage } from "@finds/core/device/actions/messages";
import type { Thread } from "@finds/core/device/reads/messages";
import { space } from "@finds/core/look/tokens";
import { messageFields } from "@finds/core/records/schemas";
import { useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import type { TextInput, TextInputKeyPressEvent, TextStyle } from "react-native";
import { errorMessage } from "@/components/ui/errorMessage";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { useDevice } from "@/context/device";

interface ComposerProps extends Thread {
  label: string;
  onSent?: () => void;
}

/** A browser's text area starts two lines tall and doesn't grow by itself. */
const ONE_LINE = Platform.select({ web: { rows: 1 } });
const GROWS = Platform.select({ web: { fieldSizing: "content" } as TextStyle });

export function Composer({ groupId, findId, label, onSent }: ComposerProps): ReactNode {
  const { store } = useDevice();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const thread = { groupId, findId };
  const fail = (failure: unknown): void => setError(errorMessage(failure));

  useEffect(() => {
    readUnsentText(store, { groupId, findId }).then(
      (kept) => setText((typed) => kept + typed),
      (failure) => setError(errorMessage(failure)),
    );
  }, [store, groupId, findId]);

  function change(typed: string): void {
    setText(typed);
    setError(undefined);
    keepUnsentText(store, thread, typed).catch(fail);
  }

  function send(): void {
    if (!text.trim()) return;
    const checked = messageFields.safeParse({ text });
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    change("");
    input.current?.focus();
    sendMessage(store, { ...thread, text }).then(onSent, (failure) => {
      setText((typedSince) => text + typedSince);
      fail(failure);
    });
  }

  /** Enter sends in a browser, unless it ends a line with Shift or confirms an input method. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (Platform.OS !== "web" || key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={styles.composer}>
      <TextField
        ref={input}
        label={label}
        placeholder={label}
        hideLabel
        rounded
        multiline
        {...ONE_LINE}
        value={text}
        error={error}
        onChangeText={change}
        onKeyPress={sendOnEnter}
        style={styles.field}
        inputStyle={[styles.input, GROWS]}
      />
      <IconButton
        icon="arrow-up"
        label="Send"
        variant="primary"
        disabled={!text.trim()}
        onPress={send}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  field: { flex: 1 },
  input: { maxHeight: 134 },
  send: { width: 48, height: 48 },
});
