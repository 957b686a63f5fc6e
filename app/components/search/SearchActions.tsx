import { keepSearch } from "@finds/core/search/language/history";
import { printSearch } from "@finds/core/search/language/print";
import { useLayoutEffect, useMemo, useRef } from "react";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { showError, showToast } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { Concealed } from "./Concealed";
import { useKeptSearches } from "./KeptSearches";
import { useSearch } from "./SearchContext";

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
  const saveButton = useMemo(() => {
    async function toggle(): Promise<void> {
      await keepSearch(store, state.current, !isSaved);
      showToast(isSaved ? "Search no longer saved" : "Search saved on this device");
    }
    return (
      <IconButton
        icon={isSaved ? "star" : "star-outline"}
        label={isSaved ? "Unsave search" : "Save search"}
        color={isSaved ? "accentText" : "text"}
        onPress={() => void toggle().catch(showError)}
      />
    );
  }, [store, isSaved]);
  const tipsButton = useMemo(
    () => (
      <IconButton
        icon="help-circle-outline"
        label="Search tips"
        onPress={() => openSheet("tips")}
      />
    ),
    [openSheet],
  );

  return (
    <>
      <Concealed when={printed === ""}>{saveButton}</Concealed>
      {tipsButton}
    </>
  );
}
