import {
  completionsFor,
  facetFor,
  placeCompletions,
  placeBeingTyped,
} from "@finds/core/search/language/completion";
import type { Completion } from "@finds/core/search/language/completion";
import { withoutFields } from "@finds/core/search/language/filters";
import { countLabel } from "@finds/core/search/language/labels";
import type { ReadTerm } from "@finds/core/search/language/parse";
import { toSearchQuery } from "@finds/core/search/language/toQuery";
import { replaceWithChips } from "@finds/core/search/language/typing";
import { useImperativeHandle } from "react";
import type { ReactNode, Ref } from "react";
import { usePlaceMatches } from "@/components/places/usePlaceMatches";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { ChipRow } from "./ChipRow";
import { useDeviceSearch } from "./useDeviceSearch";
import type { SearchBoxControls } from "./useSearchBox";

interface CompletionsProps {
  term: ReadTerm;
  controls: SearchBoxControls;
  /** Gets the first completion, for the Enter key. */
  ref: Ref<Completion | undefined>;
  onTaken: () => void;
}

/** Ways to finish the qualifier being typed, counted within the rest of the search. */
export function Completions({ term, controls, ref, onTaken }: CompletionsProps): ReactNode {
  const { state, context, edit } = controls;
  const { qualifier, reading } = term;
  const facet = qualifier ? facetFor(qualifier) : undefined;
  const others = { ...state, filters: withoutFields(state.filters, facet ? [facet] : []) };
  const counted = useDeviceSearch(
    facet
      ? {
          ...toSearchQuery(others, context.today),
          facets: [facet],
          facetText: qualifier?.value.slice(0, 100).split(/[\s_-]/)[0],
        }
      : null,
  );
  const placeName = placeBeingTyped(term);
  const { towns, saved } = usePlaceMatches(placeName);
  const completions =
    placeName === null
      ? completionsFor(term, (facet && counted?.facets[facet]) ?? [], context.vocabulary)
      : placeCompletions(term, towns, saved);
  useImperativeHandle(ref, () => completions[0]);

  const hasTwin = ({ label }: Completion): boolean =>
    completions.filter((other) => other.label === label).length > 1;
  return (
    <ChipRow>
      {completions.map((completion, index) => {
        const { label, detail, count, filters } = completion;
        const name = detail && hasTwin(completion) ? `${label}, ${detail}` : label;
        const shown = count === undefined ? name : `${name} · ${countLabel(count)}`;
        return (
          <Chip
            key={index}
            icon="add"
            label={shown}
            aria-label={`Filter by ${shown}`}
            onPress={() => {
              edit((box) => replaceWithChips(box, term, filters));
              onTaken();
            }}
          />
        );
      })}
      {completions.length === 0 && reading && "problem" in reading && (
        <Text variant="caption" color="quietText">
          {reading.problem}
        </Text>
      )}
    </ChipRow>
  );
}
