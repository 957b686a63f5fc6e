import { areaAround } from "@finds/core/search/language/area";
import { DEFAULT_RADIUS_KM, filtersOn, withFilters } from "@finds/core/search/language/filters";
import type { AreaField, AreaFilter } from "@finds/core/search/language/filters";
import { radiusLabel } from "@finds/core/search/language/labels";
import { useState } from "react";
import type { ReactNode } from "react";
import { PlaceSearch } from "@/components/places/PlaceSearch";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { WrappingChips } from "../ChipRow";
import { CountedChip } from "../CountedChip";
import type { FilterBodyProps } from "./filterBody";

const RADII_KM = [0.5, 1, 2, 5, 10, 25, 50, 100];

const MEANINGS = {
  locatedNear: "Where the hotel, shop or sight itself is.",
  foundNear: "Where the member stood when saving it, if they had location tagging on.",
};

export function AreaBody({
  field,
  filters,
  rest,
  onChange,
}: FilterBodyProps & { field: AreaField }): ReactNode {
  const [area] = filtersOn(filters, field);
  const [isChanging, setIsChanging] = useState(false);
  const apply = (next: AreaFilter): void => onChange(withFilters(filters, [next]));

  return (
    <>
      <Text color="quietText">{MEANINGS[field]}</Text>
      {!area || isChanging ? (
        <PlaceSearch
          onPick={(place) => {
            setIsChanging(false);
            apply(areaAround(field, place, area?.radiusKm ?? DEFAULT_RADIUS_KM));
          }}
        />
      ) : (
        <>
          <ListRow
            icon="location"
            title={area.name}
            trailing={<Button variant="plain" label="Change" onPress={() => setIsChanging(true)} />}
          />
          <Text variant="label">Within</Text>
          <WrappingChips>
            {[...new Set([...RADII_KM, area.radiusKm])]
              .sort((a, b) => a - b)
              .map((radiusKm) => (
                <CountedChip
                  key={radiusKm}
                  label={radiusLabel(radiusKm)}
                  query={{ ...rest, [field]: { lat: area.lat, lng: area.lng, radiusKm } }}
                  selected={radiusKm === area.radiusKm}
                  onPress={() => apply({ ...area, radiusKm })}
                />
              ))}
          </WrappingChips>
        </>
      )}
    </>
  );
}
