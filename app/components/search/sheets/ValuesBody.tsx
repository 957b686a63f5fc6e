import { space } from "@finds/core/look/tokens";
import { choicesFor, narrowed } from "@finds/core/search/language/choices";
import {
  filtersOn,
  including,
  slotOf,
  withFilters,
  withoutSlot,
} from "@finds/core/search/language/filters";
import type { ValueField } from "@finds/core/search/language/filters";
import { CHIP_TITLES, valueLabel } from "@finds/core/search/language/labels";
import { SEARCH_LIMITS } from "@finds/core/search/query";
import { Fragment, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useDeviceSearch } from "../useDeviceSearch";
import { ChoiceRow } from "./ChoiceRow";
import type { Standing } from "./ChoiceRow";
import type { FilterBodyProps } from "./filterBody";

const OPEN_ENDED: ValueField[] = ["brands", "domains", "tags"];

export function ValuesBody(props: FilterBodyProps & { field: ValueField }): ReactNode {
  const { field, filters, rest, vocabulary, onChange } = props;
  const [typed, setTyped] = useState("");
  const facetText = typed.trim().replace(/^#/, "");
  const counts = useDeviceSearch({ ...rest, facets: [field], facetText })?.facets[field];
  const choices = narrowed(choicesFor(field, counts ?? [], filters, vocabulary), typed);
  const noun = CHIP_TITLES[field].toLowerCase();

  function standingOf(value: string): Standing {
    const slot = slotOf(including(field, value));
    const held = filtersOn(filters, field).find((filter) => slotOf(filter) === slot);
    return held ? (held.excluded ? "excluded" : "included") : "none";
  }

  function stand(value: string, standing: Standing): void {
    const filter = { field, value, excluded: standing === "excluded" };
    onChange(standing === "none" ? withoutSlot(filters, filter) : withFilters(filters, [filter]));
  }

  return (
    <>
      {OPEN_ENDED.includes(field) && (
        <TextField
          label={`Find a ${noun}`}
          placeholder={`Find a ${noun}`}
          hideLabel
          rounded
          icon="search"
          value={typed}
          onChangeText={setTyped}
          maxLength={SEARCH_LIMITS.text}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <View>
        {choices.map((choice, index) => {
          const groupId = choice.place?.groupId;
          return (
            <Fragment key={choice.value}>
              {groupId && groupId !== choices[index - 1]?.place?.groupId && (
                <Text
                  role="heading"
                  aria-level={2}
                  variant="label"
                  color="quietText"
                  style={styles.group}
                >
                  {valueLabel("groupIds", groupId, vocabulary)}
                </Text>
              )}
              <ChoiceRow
                choice={choice}
                standing={standingOf(choice.value)}
                leading={
                  field === "foundBy" && <Avatar size={32} person={{ displayName: choice.label }} />
                }
                excludable={field !== "groupIds"}
                onChange={(standing) => stand(choice.value, standing)}
              />
            </Fragment>
          );
        })}
      </View>
      {counts && choices.length === 0 && (
        <Text color="quietText">
          {typed ? `No ${noun} has “${typed}” in it.` : "Nothing to choose from among these finds."}
        </Text>
      )}
      {counts?.length === SEARCH_LIMITS.facetValues && (
        <Text variant="caption" color="quietText">
          These are the {SEARCH_LIMITS.facetValues} with the most finds.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: space.md, paddingBottom: space.xs } });
