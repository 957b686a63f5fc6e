import { useState } from "react";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { PlaceMap } from "@/components/map/PlaceMap";
import type { PickedPlace } from "@/components/places/PlaceSearch";
import { PlaceSheet } from "@/components/places/PlaceSheet";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { FormField } from "@/components/ui/TextField";
import { enter } from "./findForm";
import type { FindForm } from "./findForm";

export function PlaceFields({ form }: { form: FindForm }): ReactNode {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "position" });
  const [isSearching, setSearching] = useState(false);
  const fault = fieldState.error?.message;
  const at = field.value && `${field.value.lat.toFixed(4)}, ${field.value.lng.toFixed(4)}`;

  function pick({ kind, name, lat, lng }: PickedPlace): void {
    enter(form, { position: { lat, lng }, ...(kind !== "current" && { placeName: name }) });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="search"
        label="Search or use my position"
        onPress={() => setSearching(true)}
      />
      <PlaceMap position={field.value} onPick={(position) => enter(form, { position })} />
      <Text
        role={fault ? "alert" : undefined}
        variant="caption"
        color={fault ? "danger" : "quietText"}
      >
        {fault ??
          (at ? `Pinned at ${at}. Tap the map to move the pin.` : "Tap the map to drop a pin.")}
      </Text>
      <FormField control={control} name="placeName" label="Place name" />
      <PlaceSheet open={isSearching} onClose={() => setSearching(false)} onPick={pick} />
    </>
  );
}
