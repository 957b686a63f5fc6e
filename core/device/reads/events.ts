import { liveRecord, liveRecords, recordFromRow } from "../../db/records";
import { groupBy } from "../../lists";
import type { Find, GroupEvent, Rsvp } from "../../records/types";
import { mayWrite, roleOf } from "../../rules/permissions";
import type { Hit } from "../../search/result";
import { latestAnswers } from "../actions/events";
import type { Topic } from "../schema";
import type { DeviceStore } from "../store";
import { readReactions } from "./finds";
import { listMembers } from "./groups";
import type { Member } from "./groups";

export type Answer = Rsvp["answer"];

export interface EventSummary {
  event: GroupEvent;
  /** Current members only: someone who has left isn't coming. */
  answers: Record<Answer, Member[]>;
  ownAnswer: Answer | null;
  /** Each live find once, in the order of attaching. */
  findIds: string[];
}

export interface EventList {
  /** Soonest first; an event stays here until it ends. */
  upcoming: EventSummary[];
  /** Latest first. */
  past: EventSummary[];
  hasMore: boolean;
}

export const EVENT_TOPICS: Topic[] = [
  "events",
  "rsvps",
  "eventFinds",
  "finds",
  "memberships",
  "users",
];

async function summarise(
  store: DeviceStore,
  groupId: string,
  events: GroupEvent[],
): Promise<EventSummary[]> {
  const ids = events.map(({ id }) => id);
  const members = await listMembers(store, groupId);
  const rsvps = groupBy(await liveRecords(store.db, "rsvps", "eventId", ids), (row) => row.eventId);
  const attached = await store.db
    .selectFrom("eventFinds")
    .innerJoin("finds", "finds.id", "eventFinds.findId")
    .select(["eventId", "findId"])
    .where("eventId", "in", ids)
    .orderBy("eventFinds.updatedAt")
    .orderBy("finds.title")
    .execute();
  const attachedTo = groupBy(attached, (row) => row.eventId);

  return events.map((event) => {
    const latest = latestAnswers(rsvps.get(event.id) ?? []);
    const who = (answer: Answer): Member[] =>
      members.filter(({ userId }) => latest.get(userId)?.answer === answer);
    return {
      event,
      answers: { going: who("going"), maybe: who("maybe"), no: who("no") },
      ownAnswer: latest.get(store.userId)?.answer ?? null,
      findIds: [...new Set(attachedTo.get(event.id)?.map((row) => row.findId))],
    };
  });
}

/** The first `count` events of the list. */
export async function listEvents(
  store: DeviceStore,
  groupId: string,
  count: number,
): Promise<EventList> {
  const now = store.now();
  const inGroup = store.db.selectFrom("events").selectAll().where("groupId", "=", groupId);
  const upcoming = await inGroup
    .where("endAt", ">=", now)
    .orderBy("startAt")
    .orderBy("id")
    .limit(count + 1)
    .execute();
  const past = await inGroup
    .where("endAt", "<", now)
    .orderBy("startAt", "desc")
    .orderBy("id")
    .limit(count + 1 - upcoming.length)
    .execute();
  const events = [...upcoming, ...past].map((row) => recordFromRow("events", row));
  const shown = await summarise(store, groupId, events.slice(0, count));
  return {
    upcoming: shown.slice(0, upcoming.length),
    past: shown.slice(upcoming.length),
    hasMore: events.length > count,
  };
}

export interface EventDetail extends EventSummary {
  groupName: string;
  hits: Hit[];
  mayEdit: boolean;
}

/** The live finds among these, in the order given. */
export async function findsInOrder({ db }: DeviceStore, ids: readonly string[]): Promise<Find[]> {
  const finds = await liveRecords(db, "finds", "id", ids);
  return finds.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

async function hitOf(store: DeviceStore, find: Find): Promise<Hit> {
  const reactions = (await readReactions(store, find.id))
    .map(({ emoji, userIds }) => ({ emoji, count: userIds.length }))
    .sort((a, b) => b.count - a.count);
  return { find, reactions, snippet: null, distanceKm: null };
}

export async function readEvent(store: DeviceStore, id: string): Promise<EventDetail | null> {
  const { db, userId } = store;
  const event = await liveRecord(db, "events", id);
  const [summary] = event ? await summarise(store, event.groupId, [event]) : [];
  if (!event || !summary) return null;
  const role = await roleOf(db, userId, event.groupId);
  const finds = await findsInOrder(store, summary.findIds);
  return {
    ...summary,
    groupName: (await liveRecord(db, "groups", event.groupId))?.name ?? "",
    hits: await Promise.all(finds.map((find) => hitOf(store, find))),
    mayEdit: mayWrite("events", "edit", { isAuthor: event.createdBy === userId, role }),
  };
}
