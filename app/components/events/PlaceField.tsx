import type { EventDetails, EventFormValues } from "@finds/core/events/eventForm";
import { usableZone } from "@finds/core/events/zones";
import zoneAt from "@photostructure/tz-lookup";
import { useState } from "react";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import type { PickedPlace } from "@/components/places/PlaceSearch";
import { PlaceSheet } from "@/components/places/PlaceSheet";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { FormField } from "@/components/ui/TextField";

export type EventFormState = UseFormReturn<EventFormValues, unknown, EventDetails>;

const EDITED = { shouldDirty: true };

/** Any words will do for a place. Choosing one from the search also pins it on the map. */
export function PlaceField({ form, isNew }: { form: EventFormState; isNew: boolean }): ReactNode {
  const { control, getValues, setValue } = form;
  const [isSearching, setSearching] = useState(false);
  const isPinned = useWatch({ control, name: "lat" }) !== null;

  function pin(lat: number | null, lng: number | null): void {
    setValue("lat", lat, EDITED);
    setValue("lng", lng, EDITED);
  }

  function pick({ kind, name, lat, lng }: PickedPlace): void {
    // "Current position" would mean nothing to the others.
    const placeName = kind === "current" ? getValues("placeName") : name;
    setValue("placeName", placeName, EDITED);
    pin(lat, lng);
    // People mean the local time of where they'll be. A saved event isn't moved by a new pin.
    if (isNew) setValue("timeZone", usableZone(zoneAt(lat, lng)), EDITED);
  }

  return (
    <View>
      <FormField
        control={control}
        name="placeName"
        label="Place"
        trailing={
          <IconButton
            icon="map-outline"
            color="accentText"
            label="Search for a place"
            onPress={() => setSearching(true)}
          />
        }
      />
      {isPinned && (
        <Chip label="Pinned on the map" icon="location" selected onRemove={() => pin(null, null)} />
      )}
      <PlaceSheet open={isSearching} onClose={() => setSearching(false)} onPick={pick} />
    </View>
  );
}
