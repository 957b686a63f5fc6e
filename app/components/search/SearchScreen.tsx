import type { SearchState } from "@finds/core/search/language/filters";
import { keepSearch } from "@finds/core/search/language/history";
import { printSearch } from "@finds/core/search/language/print";
import { router } from "expo-router";
import { useCallback, useState } from "react";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { AnswerPane } from "./AnswerPane";
import type { SheetName } from "./AnswerPane";
import { SaveSearchButton } from "./KeptSearches";
import { SearchField } from "./SearchField";
import { useSearchBox } from "./useSearchBox";
import { useRouteSearch, useSearchInRoute } from "./useSearchRoute";

export function SearchScreen(): ReactNode {
  const { store } = useDevice();
  const inRoute = useRouteSearch();
  const controls = useSearchBox(inRoute);
  const { state, context, edit, show } = controls;
  const writeRoute = useSearchInRoute(inRoute, state, show);
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const openSheet = useCallback(
    (name: SheetName) => {
      // A qualifier still in the box becomes a chip first, so that the sheet can change it.
      edit((box) => ({ ...box, caret: null }));
      setSheet(name);
    },
    [edit],
  );

  const remember = useCallback(
    (used: SearchState) => {
      if (printSearch(used) !== "") keepSearch(store, used).catch(showError);
    },
    [store],
  );

  const openFind = useCallback(
    (findId: string, used: SearchState) => {
      writeRoute(used);
      router.push(`/finds/${findId}`);
      remember(used);
    },
    [writeRoute, remember],
  );

  return (
    <Screen
      variant="tab"
      title="Search"
      actions={
        <>
          {printSearch(state) !== "" && <SaveSearchButton state={state} />}
          <IconButton
            icon="help-circle-outline"
            label="Search tips"
            onPress={() => openSheet("tips")}
          />
        </>
      }
    >
      <SearchField controls={controls} onOpenChip={openSheet} onSubmit={remember} />
      <AnswerPane
        {...{ state, context, sheet }}
        onOpenSheet={openSheet}
        onCloseSheet={() => setSheet(null)}
        onPick={show}
        onChange={(filters) => edit((box) => ({ ...box, filters }))}
        onOpenFind={openFind}
      />
    </Screen>
  );
}
