import { space } from "@finds/core/look/tokens";
import type { Filter, SearchState } from "@finds/core/search/language/filters";
import type { ChipName } from "@finds/core/search/language/labels";
import type { ReadingContext } from "@finds/core/search/language/qualifiers";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { Results } from "./Results";
import { FilterSheet } from "./sheets/FilterSheet";
import { SortSheet } from "./sheets/SortSheet";
import { TipsSheet } from "./sheets/TipsSheet";
import { useAnswer } from "./useAnswer";

export type SheetName = ChipName | "sort" | "tips";

interface AnswerPaneProps {
  state: SearchState;
  context: ReadingContext;
  sheet: SheetName | null;
  onOpenSheet: (sheet: SheetName) => void;
  onCloseSheet: () => void;
  onPick: (state: SearchState) => void;
  onChange: (filters: Filter[]) => void;
  onOpenFind: (findId: string, state: SearchState) => void;
}

/** Whatever depends on the answer lives here, so that an answer doesn't draw the box again. */
export function AnswerPane(props: AnswerPaneProps): ReactNode {
  const {
    state,
    context,
    sheet,
    onOpenSheet,
    onCloseSheet: onClose,
    onPick,
    onChange,
    onOpenFind,
  } = props;
  const { online } = useSyncStatus();
  const answer = useAnswer(state, context.today);
  const editing = { state, onChange, onClose };
  return (
    <>
      {(online === false || answer.alone) && (
        <Banner
          icon="cloud-offline-outline"
          tone="neutral"
          message="Searching this device"
          style={styles.banner}
        />
      )}
      <Results {...{ answer, context, onPick, onOpenSheet, onOpenFind }} />
      {sheet === "tips" ? (
        <TipsSheet onClose={onClose} />
      ) : sheet === "sort" ? (
        <SortSheet {...editing} />
      ) : (
        sheet && (
          <FilterSheet {...editing} chip={sheet} context={context} total={answer.result?.total} />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.xs },
});
