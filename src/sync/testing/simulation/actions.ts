import {
  createCollection,
  deleteCollection,
  moveCollection,
  renameCollection,
} from "@finds/core/device/actions/collections";
import {
  answerEvent,
  changeAttachments,
  createEvent,
  deleteEvent,
  editEvent,
} from "@finds/core/device/actions/events";
import { createFind, deleteFind, editFind, toggleReaction } from "@finds/core/device/actions/finds";
import { moveFind } from "@finds/core/testing/moveFind";
import {
  createGroup,
  deleteGroup,
  leaveGroup,
  removeMember,
  renameGroup,
  renameSelf,
} from "@finds/core/device/actions/groups";
import { deleteMessage, markChatRead, sendMessage } from "@finds/core/device/actions/messages";
import type { DeviceStore } from "@finds/core/device/store";
import { fieldOf } from "@finds/core/records/tables";
import { RSVP_ANSWERS } from "@finds/core/records/schemas";
import type { Change, Records, TableName } from "@finds/core/records/types";
import { Refusal } from "@finds/core/refusal";
import { allRecords } from "../testGroup";
import type { World } from "./world";

export const WORDS = ["sofa", "hotel", "tram", "lamp", "Belém"];
export const EMOJI = ["👍", "❤️"];

/** What an action draws on. Every choice comes from the history's numbers, so it can shrink. */
export interface Turn {
  world: World;
  store: DeviceStore;
  groupId: string;
  choose<Item>(items: readonly Item[]): Item;
}

export function chooser(numbers: readonly number[]): Turn["choose"] {
  let used = 0;
  return (items) => {
    const item = items[(numbers[used++ % numbers.length] ?? 0) % items.length];
    if (item === undefined) throw new Refusal("nothing", "There is nothing to act on.");
    return item;
  };
}

async function inGroup<Table extends TableName>(
  turn: Turn,
  table: Table,
): Promise<Records[Table][]> {
  const records = await allRecords(turn.store.db, table);
  return records.filter((record) => fieldOf(record, "groupId") === turn.groupId);
}

const anyId = async (turn: Turn, table: TableName): Promise<string> =>
  turn.choose(await inGroup(turn, table)).id;

const anyPlace = async (turn: Turn): Promise<string | null> =>
  turn.choose([null, ...(await inGroup(turn, "collections")).map(({ id }) => id)]);

const phrase = (turn: Turn): string => `${turn.choose(WORDS)} ${turn.choose(WORDS)}`;

function remember({ world, store }: Turn, change: Change): void {
  world.created.push({ change, userId: store.userId });
}

async function deleteAny(
  turn: Turn,
  table: TableName,
  remove: (store: DeviceStore, id: string) => Promise<void>,
): Promise<void> {
  const id = await anyId(turn, table);
  await remove(turn.store, id);
  turn.world.deletedIds.add(id);
}

type Action = (turn: Turn) => Promise<unknown>;

export const CONTENT_ACTIONS = {
  renameSelf: (turn) => renameSelf(turn.store, phrase(turn)),
  createGroup: (turn) => createGroup(turn.store, phrase(turn)),
  renameGroup: (turn) => renameGroup(turn.store, turn.groupId, phrase(turn)),
  createCollection: async (turn) =>
    createCollection(turn.store, {
      groupId: turn.groupId,
      parentId: await anyPlace(turn),
      name: phrase(turn),
    }),
  async createDeepCollections({ store, groupId }) {
    let parentId = null;
    for (const name of ["a", "b", "c"]) {
      ({ id: parentId } = await createCollection(store, { groupId, parentId, name }));
    }
  },
  renameCollection: async (turn) =>
    renameCollection(turn.store, await anyId(turn, "collections"), phrase(turn)),
  moveCollection: async (turn) =>
    moveCollection(turn.store, await anyId(turn, "collections"), await anyPlace(turn)),
  deleteCollection: (turn) => deleteAny(turn, "collections", deleteCollection),
  async createFind(turn) {
    const place = await anyPlace(turn);
    const record = await createFind(turn.store, {
      groupId: turn.groupId,
      collectionIds: place ? [place] : [],
      fields: {
        type: "product",
        title: phrase(turn),
        priceMinor: turn.choose([0, 4000, 9000]),
        currency: "EUR",
      },
    });
    remember(turn, { table: "finds", record });
  },
  editFind: async (turn) =>
    editFind(turn.store, await anyId(turn, "finds"), {
      title: phrase(turn),
      brand: turn.choose(WORDS),
    }),
  moveFind: async (turn) =>
    moveFind(turn.store, await anyId(turn, "finds"), await anyPlace(turn), await anyPlace(turn)),
  deleteFind: (turn) => deleteAny(turn, "finds", deleteFind),
  async attachFile(turn) {
    const fields = {
      groupId: turn.groupId,
      findId: await anyId(turn, "finds"),
      name: phrase(turn),
      sizeBytes: 1,
    };
    await turn.store.write((draft) => draft.create("files", fields));
  },
  react: async (turn) => toggleReaction(turn.store, await anyId(turn, "finds"), turn.choose(EMOJI)),
  async chat(turn) {
    const record = await sendMessage(turn.store, {
      groupId: turn.groupId,
      findId: null,
      text: phrase(turn),
    });
    remember(turn, { table: "messages", record });
  },
  comment: async (turn) =>
    sendMessage(turn.store, {
      groupId: turn.groupId,
      findId: await anyId(turn, "finds"),
      text: phrase(turn),
    }),
  deleteMessage: (turn) => deleteAny(turn, "messages", deleteMessage),
  readChat: async (turn) =>
    markChatRead(turn.store, turn.groupId, turn.choose(await inGroup(turn, "messages")).seq ?? 0),
  async createEvent(turn) {
    const record = await createEvent(turn.store, turn.groupId, {
      title: phrase(turn),
      startAt: 1,
      endAt: 2,
    });
    remember(turn, { table: "events", record });
  },
  editEvent: async (turn) =>
    editEvent(turn.store, await anyId(turn, "events"), { title: phrase(turn) }),
  reattach: async (turn) =>
    changeAttachments(turn.store, await anyId(turn, "events"), {
      attach: [await anyId(turn, "finds")],
      detach: [await anyId(turn, "finds")],
    }),
  answer: async (turn) =>
    answerEvent(turn.store, await anyId(turn, "events"), turn.choose(RSVP_ANSWERS)),
  deleteEvent: (turn) => deleteAny(turn, "events", deleteEvent),
} satisfies Record<string, Action>;

export const MEMBERSHIP_ACTIONS = {
  async remove({ world, store, groupId, ...turn }) {
    const { userId } = turn.choose(world.devices).store;
    await removeMember(store, groupId, userId);
    world.ousted.add(`${userId} ${groupId}`);
  },
  async leave({ world, store, groupId }) {
    await leaveGroup(store, groupId);
    world.ousted.add(`${store.userId} ${groupId}`);
  },
  async deleteGroup({ world, store, groupId }) {
    await deleteGroup(store, groupId);
    world.deletedIds.add(groupId);
  },
  /** Straight to the server, whatever the two people's devices are in the middle of. */
  async invite({ world, ...turn }) {
    const group = turn.choose(await allRecords(world.db, "groups"));
    await world.join(group, turn.choose(world.devices));
  },
} satisfies Record<string, Action>;
