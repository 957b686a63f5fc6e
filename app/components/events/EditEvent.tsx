import { editEvent } from "@finds/core/device/actions/events";
import { changedDetails, eventFormOf } from "@finds/core/events/eventForm";
import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { useDevice } from "@/context/device";
import { EventForm } from "./EventForm";
import type { EventFormStart } from "./EventForm";
import { EventUnavailable } from "./EventUnavailable";
import { useEvent } from "./useEvents";

export function EditEvent({ eventId }: { eventId: string }): ReactNode {
  const { store } = useDevice();
  const query = useEvent(eventId);
  // Kept as it was on opening: a change or a delete pulled meanwhile mustn't take away typed text.
  const [start, setStart] = useState<EventFormStart>();
  if (!start && query.data) {
    const { event, findIds } = query.data;
    setStart({ groupId: event.groupId, values: eventFormOf(event), findIds });
  }

  if (!start) return <EventUnavailable query={query} missing="event" />;
  return (
    <EventForm
      isNew={false}
      start={start}
      save={(details, findIds) =>
        editEvent(store, eventId, changedDetails(start.values, details), {
          attach: findIds.filter((id) => !start.findIds.includes(id)),
          detach: start.findIds.filter((id) => !findIds.includes(id)),
        })
      }
      onSaved={() => router.dismissTo(`/events/${eventId}`)}
    />
  );
}
