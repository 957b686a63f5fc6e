import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { AnswerPane } from "./AnswerPane";
import { SearchActions } from "./SearchActions";
import { SearchProvider } from "./SearchContext";
import { SearchField } from "./SearchField";

export function SearchScreen(): ReactNode {
  return (
    <SearchProvider>
      <Screen variant="tab" title="Search" actions={<SearchActions />}>
        <SearchField />
        <AnswerPane />
      </Screen>
    </SearchProvider>
  );
}
