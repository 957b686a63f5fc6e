import { space } from "@finds/core/look/tokens";
import type { Completion } from "@finds/core/search/language/completion";
import { offersIn } from "@finds/core/search/language/phrases";
import { readBox, submitBox, typeInto } from "@finds/core/search/language/typing";
import { SEARCH_LIMITS } from "@finds/core/search/query";
import { useMemo, useRef } from "react";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import type { TextInput } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { Completions } from "./Completions";
import { Concealed } from "./Concealed";
import { FilterChips } from "./FilterChips";
import { Offers } from "./Offers";
import { useSearch } from "./SearchContext";

/** The box, and under it the filter chips or, while a qualifier is being typed, its completions. */
export function SearchField(): ReactNode {
  const { controls, openSheet, remember } = useSearch();
  const { box, open, problems, context, edit, show } = controls;
  const input = useRef<TextInput>(null);
  const firstCompletion = useRef<Completion | undefined>(undefined);
  const offers = offersIn(box.typed, context);
  const [unread] = problems;

  function submit(): void {
    const submitted = submitBox(box, firstCompletion.current?.filters, context);
    edit(submitted);
    remember(readBox(submitted, context).state);
  }

  // The same elements from key to key, which React therefore doesn't draw again.
  const chips = useMemo(() => <FilterChips onOpen={openSheet} />, [openSheet]);
  const clearButton = useMemo(
    () => (
      <IconButton
        icon="close-circle"
        label="Clear search"
        color="quietText"
        style={styles.clear}
        onPress={() => {
          show({ text: "", filters: [] });
          input.current?.focus();
        }}
      />
    ),
    [show],
  );

  return (
    <>
      <TextField
        ref={input}
        role="searchbox"
        label="Search finds"
        hideLabel
        rounded
        icon="search"
        placeholder="Try “sofa under €900 last week”"
        value={box.typed}
        onChangeText={(typed) => edit((before) => typeInto(before, typed))}
        onSubmitEditing={submit}
        blurOnSubmit={Platform.OS !== "web"}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        error={
          controls.state.text.length > SEARCH_LIMITS.text
            ? `A search can have at most ${SEARCH_LIMITS.text} characters`
            : undefined
        }
        hint={unread && `“${unread.raw}” is searched as text. ${unread.problem}.`}
        style={styles.field}
        trailing={
          <Concealed when={box.typed === "" && box.filters.length === 0}>{clearButton}</Concealed>
        }
      />
      {open?.qualifier && (
        <Completions
          ref={firstCompletion}
          term={open}
          controls={controls}
          onTaken={() => input.current?.focus()}
        />
      )}
      <Concealed when={Boolean(open?.qualifier)}>{chips}</Concealed>
      {offers.length > 0 && <Offers offers={offers} controls={controls} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.lg, marginTop: 2, marginBottom: space.xs },
  clear: { marginRight: -space.sm },
});
