import { readVocabulary } from "@finds/core/device/reads/vocabulary";
import { dayOf } from "@finds/core/search/language/days";
import type { SearchState } from "@finds/core/search/language/filters";
import { placesMentioned } from "@finds/core/search/language/phrases";
import { printSearch } from "@finds/core/search/language/print";
import type { ReadingContext } from "@finds/core/search/language/qualifiers";
import { liftChips, readBox } from "@finds/core/search/language/typing";
import type { BoxReading, SearchBox } from "@finds/core/search/language/typing";
import { NO_VOCABULARY } from "@finds/core/search/language/vocabulary";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import type { Dispatch, SetStateAction } from "react";
import { placeCalled } from "@/components/places/lookUpPlace";
import type { NamedPlace } from "@/components/places/lookUpPlace";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";

export type EditBox = Dispatch<SetStateAction<SearchBox>>;

export interface SearchBoxControls extends BoxReading {
  box: SearchBox;
  context: ReadingContext;
  edit: EditBox;
  /** Replaces the whole search. */
  show: (state: SearchState) => void;
}

const LOOK_UP_PAUSE_MS = 150;

const boxOf = ({ text, filters }: SearchState): SearchBox => ({
  typed: text,
  caret: null,
  filters,
});

export function useSearchBox(initial: SearchState): SearchBoxControls {
  const { store, api } = useDevice();
  const { data: vocabulary = NO_VOCABULARY } = useLocalQuery(
    ["searchVocabulary"],
    ["users", "groups", "memberships", "collections", "finds"],
    readVocabulary,
    { enabled: useIsFocused() },
  );
  const [places, setPlaces] = useState(new Map<string, NamedPlace | null>());
  const today = dayOf(store.now());
  const context = useMemo(() => ({ vocabulary, today, places }), [vocabulary, today, places]);

  // Chips are lifted as the box renders, since a name or place may become known after it is typed.
  const [edited, edit] = useState(() => boxOf(initial));
  const box = liftChips(edited, context);
  if (box !== edited) edit(box);

  const reading = readBox(box, context);
  const [state, setState] = useState(reading.state);
  if (printSearch(state) !== printSearch(reading.state)) setState(reading.state);

  // As JSON, so that the effect runs again only when the names change.
  const unknownPlaces = JSON.stringify(
    [...reading.placesToLookUp, ...placesMentioned(box.typed)].filter((name) => !places.has(name)),
  );
  useEffect(() => {
    const names = JSON.parse(unknownPlaces) as string[];
    if (names.length === 0) return;
    async function lookUp(name: string): Promise<void> {
      const place = await placeCalled(store, api, name).catch(() => null);
      setPlaces((known) => new Map(known).set(name, place));
    }
    const timer = setTimeout(() => void Promise.all(names.map(lookUp)), LOOK_UP_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [store, api, unknownPlaces]);

  const show = useCallback((next: SearchState) => {
    edit(boxOf(next));
    // A place that was unknown offline may be known now.
    setPlaces(new Map());
  }, []);
  return { ...reading, state, box, context, edit, show };
}
