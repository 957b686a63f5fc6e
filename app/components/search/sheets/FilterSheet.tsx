import { space } from "@finds/core/look/tokens";
import { withoutFields } from "@finds/core/search/language/filters";
import { CHIP_TITLES, fieldsOfChip, findsLabel } from "@finds/core/search/language/labels";
import type { ChipName } from "@finds/core/search/language/labels";
import type { ReadingContext } from "@finds/core/search/language/qualifiers";
import { toSearchQuery } from "@finds/core/search/language/toQuery";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { AreaBody } from "./AreaBody";
import { DatesBody } from "./DatesBody";
import type { FilterBodyProps, SheetOnSearch } from "./filterBody";
import { PriceBody } from "./PriceBody";
import { ReactionsBody } from "./ReactionsBody";
import { ValuesBody } from "./ValuesBody";

interface FilterSheetProps extends SheetOnSearch {
  chip: ChipName;
  context: ReadingContext;
  total: number | undefined;
}

const SHRINKS_WHILE_TYPING: ChipName[] = ["brands", "domains", "tags", "locatedNear", "foundNear"];

function Body({
  chip,
  today,
  ...body
}: FilterBodyProps & { chip: ChipName; today: string }): ReactNode {
  switch (chip) {
    case "dates":
      return <DatesBody {...body} today={today} />;
    case "reactions":
      return <ReactionsBody {...body} />;
    case "price":
      return <PriceBody {...body} />;
    case "locatedNear":
    case "foundNear":
      return <AreaBody {...body} field={chip} />;
    default:
      return <ValuesBody {...body} field={chip} />;
  }
}

/** Every choice applies at once, so the button only has to say how many finds there are. */
export function FilterSheet(props: FilterSheetProps): ReactNode {
  const { chip, state, context, total, onChange, onClose } = props;
  const others = withoutFields(state.filters, fieldsOfChip(chip));
  // Clearing starts the body afresh, which also empties what was typed in it.
  const [clears, setClears] = useState(0);
  return (
    <Sheet
      open
      title={CHIP_TITLES[chip]}
      tall={SHRINKS_WHILE_TYPING.includes(chip)}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Button
            variant="secondary"
            label="Clear"
            onPress={() => {
              onChange(others);
              setClears(clears + 1);
            }}
          />
          <Button
            label={total === undefined ? "Show finds" : `Show ${findsLabel(total)}`}
            onPress={onClose}
            style={styles.show}
          />
        </View>
      }
    >
      <Body
        key={clears}
        chip={chip}
        filters={state.filters}
        rest={toSearchQuery({ ...state, filters: others }, context.today)}
        today={context.today}
        vocabulary={context.vocabulary}
        onChange={onChange}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", gap: space.sm },
  show: { flex: 1 },
});
