import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { z } from "zod";
import { eventFields } from "../records/schemas";
import type { GroupEvent } from "../records/types";
import { deviceZone, pickedInstant, pickerDate, usableZone } from "./zones";

const pickedTime = (label: string) =>
  z
    .date()
    .nullable()
    .pipe(z.date(`${label} needs a date and a time`))
    .refine((date) => date.getFullYear() > 1970, `${label} must be after 1970`);

/** The form holds clock times, so that choosing another zone keeps "19:00" as 19:00. */
export const eventForm = z
  .object({
    title: z.string(),
    startAt: pickedTime("Start"),
    endAt: pickedTime("End"),
    timeZone: z.string(),
    placeName: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    description: z.string(),
  })
  .transform((form): z.input<typeof eventFields> => ({
    ...form,
    startAt: pickedInstant(form.startAt, form.timeZone),
    endAt: pickedInstant(form.endAt, form.timeZone),
  }))
  .pipe(eventFields);

export type EventFormValues = z.input<typeof eventForm>;
export type EventDetails = z.output<typeof eventForm>;

/** One hour, from the next full hour. */
export function blankEventForm(now: number): EventFormValues {
  const startAt = addHours(startOfHour(now), 1);
  const times = { startAt, endAt: addHours(startAt, 1), timeZone: deviceZone() };
  return { title: "", placeName: "", lat: null, lng: null, description: "", ...times };
}

export function eventFormOf(event: GroupEvent): EventFormValues {
  const timeZone = usableZone(event.timeZone);
  return {
    title: event.title,
    startAt: pickerDate(event.startAt, timeZone),
    endAt: pickerDate(event.endAt, timeZone),
    timeZone,
    placeName: event.placeName ?? "",
    lat: event.lat,
    lng: event.lng,
    description: event.description ?? "",
  };
}

const EDITED_TOGETHER = [
  ["title"],
  ["description"],
  ["startAt", "endAt", "timeZone"],
  ["placeName", "lat", "lng"],
] as const;

/** Only what the person changed, so that an edit pulled while the form was open survives. */
export function changedDetails(
  opened: EventFormValues,
  saved: EventDetails,
): Partial<EventDetails> {
  const before = eventForm.safeParse(opened).data;
  const changed = EDITED_TOGETHER.filter((fields) =>
    fields.some((field) => saved[field] !== before?.[field]),
  );
  return Object.fromEntries(changed.flat().map((field) => [field, saved[field]]));
}
