import type { Filter } from "@finds/core/search/language/filters";
import { CHIP_NAMES, CHIP_TITLES, chipLabel } from "@finds/core/search/language/labels";
import type { ChipName } from "@finds/core/search/language/labels";
import type { Vocabulary } from "@finds/core/search/language/vocabulary";
import type { ReactNode } from "react";
import { Chip } from "@/components/ui/Chip";
import { CHIP_ICONS } from "./chipIcons";
import { ChipRow, WrappingChips } from "./ChipRow";

/** Always the same chips in the same places, whatever is applied. */
export function FilterChips({ onOpen }: { onOpen: (chip: ChipName) => void }): ReactNode {
  return (
    <ChipRow>
      {CHIP_NAMES.map((chip) => (
        <Chip
          key={chip}
          icon={CHIP_ICONS[chip]}
          label={CHIP_TITLES[chip]}
          onPress={() => onOpen(chip)}
        />
      ))}
    </ChipRow>
  );
}

interface AppliedChipsProps {
  filters: readonly Filter[];
  vocabulary: Vocabulary;
  onOpen: (chip: ChipName) => void;
  onRemove: (chip: ChipName) => void;
}

/** These wrap, so that no filter is ever at work out of sight. */
export function AppliedChips({
  filters,
  vocabulary,
  onOpen,
  onRemove,
}: AppliedChipsProps): ReactNode {
  if (filters.length === 0) return null;
  return (
    <WrappingChips>
      {CHIP_NAMES.map((chip) => {
        const label = chipLabel(chip, filters, vocabulary);
        const title = CHIP_TITLES[chip];
        return (
          label !== null && (
            <Chip
              key={chip}
              selected
              icon={chip === "reactions" || chip === "tags" ? undefined : CHIP_ICONS[chip]}
              label={label}
              aria-label={label.startsWith(title) ? label : `${title}: ${label}`}
              onPress={() => onOpen(chip)}
              onRemove={() => onRemove(chip)}
            />
          )
        );
      })}
    </WrappingChips>
  );
}
