import { space } from "@finds/core/look/tokens";
import type { SearchState } from "@finds/core/search/language/filters";
import { keepSearch } from "@finds/core/search/language/history";
import type { ChipName } from "@finds/core/search/language/labels";
import { printSearch } from "@finds/core/search/language/print";
import { router } from "expo-router";
import { useCallback, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { SaveSearchButton } from "./KeptSearches";
import { Results } from "./Results";
import { SearchField } from "./SearchField";
import { FilterSheet } from "./sheets/FilterSheet";
import { SortSheet } from "./sheets/SortSheet";
import { TipsSheet } from "./sheets/TipsSheet";
import { useAnswer } from "./useAnswer";
import { useSearchBox } from "./useSearchBox";
import { useRouteSearch, useSearchInRoute } from "./useSearchRoute";

type SheetName = ChipName | "sort" | "tips";

export function SearchScreen(): ReactNode {
  const { store } = useDevice();
  const { online } = useSyncStatus();
  const inRoute = useRouteSearch();
  const controls = useSearchBox(inRoute);
  const { state, context, edit, show } = controls;
  const writeRoute = useSearchInRoute(inRoute, state, show);
  const answer = useAnswer(state, context.today);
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

  const sheetProps = {
    state,
    onChange: (filters: SearchState["filters"]) => edit((box) => ({ ...box, filters })),
    onClose: () => setSheet(null),
  };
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
      {(online === false || answer.alone) && (
        <Banner
          icon="cloud-offline-outline"
          tone="neutral"
          message="Searching this device"
          style={styles.banner}
        />
      )}
      <Results
        answer={answer}
        context={context}
        onPick={show}
        onOpenSheet={openSheet}
        onOpenFind={openFind}
      />
      {sheet === "tips" ? (
        <TipsSheet onClose={sheetProps.onClose} />
      ) : sheet === "sort" ? (
        <SortSheet {...sheetProps} />
      ) : (
        sheet && (
          <FilterSheet
            {...sheetProps}
            chip={sheet}
            context={context}
            total={answer.result?.total}
          />
        )
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.xs },
});
