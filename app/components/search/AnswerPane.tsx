import { space } from "@finds/core/look/tokens";
import type { Filter } from "@finds/core/search/language/filters";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { Results } from "./Results";
import { useSearch } from "./SearchContext";
import { FilterSheet } from "./sheets/FilterSheet";
import { SortSheet } from "./sheets/SortSheet";
import { TipsSheet } from "./sheets/TipsSheet";
import { useAnswer } from "./useAnswer";

/** Whatever depends on the answer lives here, so that an answer doesn't draw the box again. */
export function AnswerPane(): ReactNode {
  const { controls, sheet, openSheet, closeSheet: onClose, openFind } = useSearch();
  const { state, context, edit, show } = controls;
  const { online } = useSyncStatus();
  const answer = useAnswer(state, context.today);
  const onChange = (filters: Filter[]): void => edit((box) => ({ ...box, filters }));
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
      <Results
        {...{ answer, context }}
        onPick={show}
        onOpenSheet={openSheet}
        onOpenFind={openFind}
      />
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
