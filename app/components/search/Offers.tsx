import { filtersLabel } from "@finds/core/search/language/labels";
import { takeOffers } from "@finds/core/search/language/phrases";
import type { Offer } from "@finds/core/search/language/phrases";
import type { ReactNode } from "react";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { ChipRow } from "./ChipRow";
import type { SearchBoxControls } from "./useSearchBox";

interface OffersProps {
  offers: readonly Offer[];
  controls: SearchBoxControls;
}

export function Offers({ offers, controls: { edit, context } }: OffersProps): ReactNode {
  return (
    <ChipRow>
      <Text variant="label" color="quietText">
        Filter by
      </Text>
      {offers.map((offer) => {
        const label = filtersLabel(offer.filters, context.vocabulary);
        return (
          <Chip
            key={offer.start}
            icon="add"
            label={label}
            aria-label={`Filter by ${label}`}
            onPress={() => edit((box) => takeOffers(box, [offer]))}
          />
        );
      })}
    </ChipRow>
  );
}
