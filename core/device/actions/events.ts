import type { z } from "zod";
import { liveRecords } from "../../db/records";
import type { eventFields } from "../../records/schemas";
import type { GroupEvent, Rsvp } from "../../records/types";
import type { Draft } from "../draft";
import type { DeviceStore } from "../store";

export type EventFields = z.input<typeof eventFields>;

export interface Attachments {
  attach?: readonly string[];
  detach?: readonly string[];
}

async function reattach(
  draft: Draft,
  eventId: string,
  { attach = [], detach = [] }: Attachments,
): Promise<void> {
  const { groupId } = await draft.get("events", eventId);
  const attached = await liveRecords(draft.tx, "eventFinds", "eventId", [eventId]);
  for (const findId of new Set(attach)) {
    if (attached.some((row) => row.findId === findId)) continue;
    await draft.create("eventFinds", { groupId, eventId, findId });
  }
  for (const { id, findId } of attached) {
    if (detach.includes(findId)) await draft.remove("eventFinds", id);
  }
}

export function createEvent(
  store: DeviceStore,
  groupId: string,
  fields: EventFields,
  findIds: readonly string[] = [],
): Promise<GroupEvent> {
  return store.write(async (draft) => {
    const event = await draft.create("events", { ...fields, groupId, createdBy: draft.userId });
    await reattach(draft, event.id, { attach: findIds });
    return event;
  });
}

export function editEvent(
  store: DeviceStore,
  id: string,
  fields: Partial<EventFields>,
  attachments: Attachments = {},
): Promise<GroupEvent> {
  return store.write(async (draft) => {
    await reattach(draft, id, attachments);
    return draft.edit("events", id, fields);
  });
}

/** Any member may attach finds, also to an event that they can't edit. */
export function changeAttachments(
  store: DeviceStore,
  eventId: string,
  attachments: Attachments,
): Promise<void> {
  return store.write((draft) => reattach(draft, eventId, attachments));
}

export function deleteEvent(store: DeviceStore, id: string): Promise<void> {
  return store.write((draft) => draft.remove("events", id));
}

/** Two devices can each answer offline, so a member's answer is their latest one. */
export function latestAnswers(rsvps: readonly Rsvp[]): Map<string, Rsvp> {
  const oldestFirst = [...rsvps].sort(
    (a, b) => a.updatedAt - b.updatedAt || (a.id < b.id ? -1 : 1),
  );
  return new Map(oldestFirst.map((rsvp) => [rsvp.userId, rsvp]));
}

export function answerEvent(
  store: DeviceStore,
  eventId: string,
  answer: Rsvp["answer"],
): Promise<Rsvp> {
  return store.write(async (draft) => {
    const { userId } = draft;
    const { groupId } = await draft.get("events", eventId);
    const own = latestAnswers(await liveRecords(draft.tx, "rsvps", "eventId", [eventId])).get(
      userId,
    );
    if (own) return draft.edit("rsvps", own.id, { answer });
    return draft.create("rsvps", { groupId, eventId, userId, answer });
  });
}
