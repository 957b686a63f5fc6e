import type { SearchState } from "@finds/core/search/language/filters";
import { keepSearch } from "@finds/core/search/language/history";
import type { ChipName } from "@finds/core/search/language/labels";
import { printSearch } from "@finds/core/search/language/print";
import { router } from "expo-router";
import { createContext, use, useMemo, useState } from "react";
import type { ReactNode } from "react";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useSearchBox } from "./useSearchBox";
import type { SearchBoxControls } from "./useSearchBox";
import { useRouteSearch, useSearchInRoute } from "./useSearchRoute";

export type SheetName = ChipName | "sort" | "tips";

/** These keep their identity from key to key. */
export interface SearchCommands {
  openSheet: (name: SheetName) => void;
  closeSheet: () => void;
  /** Adds it to the recent searches. */
  remember: (used: SearchState) => void;
  openFind: (findId: string, used: SearchState) => void;
}

interface Search extends SearchCommands {
  controls: SearchBoxControls;
  sheet: SheetName | null;
}

const SearchContext = createContext<Search | null>(null);

/** Holds what is typed, so that a key draws the parts that read it and not the screen's frame. */
export function SearchProvider({ children }: { children: ReactNode }): ReactNode {
  const { store } = useDevice();
  const inRoute = useRouteSearch();
  const controls = useSearchBox(inRoute);
  const { state, edit, show } = controls;
  const writeRoute = useSearchInRoute(inRoute, state, show);
  const [sheet, setSheet] = useState<SheetName | null>(null);

  const commands = useMemo((): SearchCommands => {
    function remember(used: SearchState): void {
      if (printSearch(used) !== "") keepSearch(store, used).catch(showError);
    }
    return {
      remember,
      openSheet: (name) => {
        // A qualifier still in the box becomes a chip first, so that the sheet can change it.
        edit((box) => ({ ...box, caret: null }));
        setSheet(name);
      },
      closeSheet: () => setSheet(null),
      openFind: (findId, used) => {
        writeRoute(used);
        router.push(`/finds/${findId}`);
        remember(used);
      },
    };
  }, [store, edit, writeRoute]);

  return <SearchContext value={{ ...commands, controls, sheet }}>{children}</SearchContext>;
}

export function useSearch(): Search {
  const search = use(SearchContext);
  if (!search) throw new Error("useSearch works only in the Search screen");
  return search;
}
