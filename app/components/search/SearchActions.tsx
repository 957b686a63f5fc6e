import { keepSearch } from "@finds/core/search/language/history";
import { printSearch } from "@finds/core/search/language/print";
import { memo, useCallback, useLayoutEffect, useRef } from "react";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { showError, showToast } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useKeptSearches } from "./KeptSearches";
import { useSearch } from "./SearchContext";

const SaveButton = memo(function SaveButton(props: {
  isSaved: boolean;
  onSave: (saved: boolean) => Promise<void>;
}) {
  const { isSaved, onSave } = props;
  return (
    <IconButton
      icon={isSaved ? "star" : "star-outline"}
      label={isSaved ? "Unsave search" : "Save search"}
      color={isSaved ? "accentText" : "text"}
      onPress={() => void onSave(!isSaved).catch(showError)}
    />
  );
});

const TipsButton = memo(function TipsButton({ onOpen }: { onOpen: (sheet: "tips") => void }) {
  return (
    <IconButton icon="help-circle-outline" label="Search tips" onPress={() => onOpen("tips")} />
  );
});

export function SearchActions(): ReactNode {
  const { store } = useDevice();
  const { controls, openSheet } = useSearch();
  const printed = printSearch(controls.state);
  const isSaved = useKeptSearches().some(
    (kept) => kept.saved && printSearch(kept.state) === printed,
  );

  // Read at the press, so that a key doesn't draw the button again.
  const state = useRef(controls.state);
  useLayoutEffect(() => {
    state.current = controls.state;
  });
  const save = useCallback(
    async (saved: boolean) => {
      await keepSearch(store, state.current, saved);
      showToast(saved ? "Search saved on this device" : "Search no longer saved");
    },
    [store],
  );

  return (
    <>
      {printed !== "" && <SaveButton isSaved={isSaved} onSave={save} />}
      <TipsButton onOpen={openSheet} />
    </>
  );
}
