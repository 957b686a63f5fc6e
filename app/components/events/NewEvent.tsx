import { createEvent } from "@finds/core/device/actions/events";
import { findsInOrder } from "@finds/core/device/reads/events";
import { readGroup } from "@finds/core/device/reads/groups";
import type { DeviceStore } from "@finds/core/device/store";
import { blankEventForm } from "@finds/core/events/eventForm";
import { usableZone } from "@finds/core/events/zones";
import zoneAt from "@photostructure/tz-lookup";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { EventForm } from "./EventForm";
import type { EventFormStart } from "./EventForm";
import { EventUnavailable } from "./EventUnavailable";

/** An event made from a find starts with its title and place. */
async function readStart(
  store: DeviceStore,
  groupId: string,
  findId?: string,
): Promise<EventFormStart | null> {
  if (!(await readGroup(store, groupId))) return null;
  const blank = blankEventForm(store.now());
  const [find] = await findsInOrder(store, findId ? [findId] : []);
  if (!find) return { groupId, values: blank, findIds: [] };
  const { title, placeName, lat, lng } = find;
  const timeZone = lat === null || lng === null ? blank.timeZone : usableZone(zoneAt(lat, lng));
  const values = { ...blank, title, placeName: placeName ?? "", lat, lng, timeZone };
  return { groupId, values, findIds: [find.id] };
}

export function NewEvent({ groupId, findId }: { groupId: string; findId?: string }): ReactNode {
  const { store } = useDevice();
  const start = useLocalQuery(
    ["newEvent", groupId, findId],
    ["groups"],
    (store) => readStart(store, groupId, findId),
    {
      gcTime: 0,
    },
  );
  if (!start.data) return <EventUnavailable query={start} missing="group" />;
  return (
    <EventForm
      isNew
      start={start.data}
      save={(details, findIds) => createEvent(store, groupId, details, findIds)}
      onSaved={(eventId) => router.replace(`/events/${eventId}`)}
    />
  );
}
