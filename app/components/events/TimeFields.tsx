import { clockReading, deviceZone, usableZone, zoneName } from "@finds/core/events/zones";
import zoneAt from "@photostructure/tz-lookup";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { EventFormState } from "./PlaceField";

const DAY_MS = 86_400_000;

export function TimeFields({ form: { control } }: { form: EventFormState }): ReactNode {
  const start = useController({ control, name: "startAt", rules: { deps: "endAt" } });
  const end = useController({ control, name: "endAt" });

  /** The end follows, so the event keeps its length. */
  function moveStart(moved: Date | null): void {
    const [startAt, endAt] = [start.field.value, end.field.value];
    start.field.onChange(moved);
    if (!moved || !startAt || !endAt) return;
    const length = endAt.getTime() - startAt.getTime();
    if (length >= 0 && length < 366 * DAY_MS)
      end.field.onChange(new Date(moved.getTime() + length));
  }

  return (
    <>
      <DateTimeField
        mode="datetime"
        label="Start"
        value={start.field.value}
        onChange={moveStart}
        error={start.fieldState.error?.message}
      />
      <DateTimeField
        mode="datetime"
        label="End"
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
      <ZoneChoice control={control} />
    </>
  );
}

/** Shown only when the event's zone, its place's and the device's don't all tell the same time. */
function ZoneChoice({ control }: Pick<EventFormState, "control">): ReactNode {
  const { field, formState } = useController({ control, name: "timeZone" });
  const [lat, lng, startAt] = useWatch({ control, name: ["lat", "lng", "startAt"] });
  const here = deviceZone();
  const atPlace = lat === null || lng === null ? here : usableZone(zoneAt(lat, lng));
  const reading = (zone: string): number => clockReading(startAt?.getTime() ?? 0, zone);

  // Of zones that tell the same time, the last is kept.
  const candidates = [atPlace, formState.defaultValues?.timeZone ?? here, here, field.value];
  const zones = [...new Map(candidates.map((zone) => [reading(zone), zone])).values()];
  if (zones.length < 2) return null;
  const options = zones.map((zone) => ({
    value: zone,
    label: zone === here ? "My time" : zoneName(zone),
  }));
  return (
    <SegmentedControl
      label="Time zone"
      showLabel
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
