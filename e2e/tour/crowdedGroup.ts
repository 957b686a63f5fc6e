import type { Person } from "../support/person";
import { test as base } from "../support/test";
import type { Device } from "../support/test";

export const LONG = {
  group: "Grandmother Wilhelmina's ninetieth birthday in Lisbon, 2027",
  collection: "Somewhere to stay near the river for everyone",
  find: "Hand-stitched three-seater sofa in Donaudampfschifffahrtsgesellschaftskapitän green velvet",
  event: "Dinner and fado at the little tavern behind the cathedral in Alfama",
};

interface CrowdedGroup {
  owner: Person;
  member: Person;
  groupId: string;
  findId: string;
  eventId: string;
  /** A device on this path, or on the group with this query. */
  open: (path: string, person?: Person) => Promise<Device>;
}

/** A group with one of everything, in which every name is long. */
export const test = base.extend<{ crowded: CrowdedGroup }>({
  crowded: async ({ newPerson, openDevice }, provide) => {
    const owner = await newPerson("Maria Anastácia de Albuquerque-Vasconcelos");
    const member = await newPerson("Bartholomew Featherstonehaugh");
    const groupId = (await owner.createGroup(LONG.group, member)).id;
    const top = await owner.push("collections", { groupId, name: LONG.collection });
    const below = await owner.push("collections", { groupId, parentId: top.id, name: "Hotels" });
    const place = { placeName: "Miradouro de Santa Luzia, Alfama", lat: 38.7118, lng: -9.13 };
    await member.addFind(groupId, { type: "place", title: "Sunset viewpoint", ...place });
    const { id: findId } = await owner.addFind(groupId, {
      type: "product",
      title: LONG.find,
      url: "https://upholstery-and-fine-furniture.example/sofa",
      note: "It fits through the door if the legs come off.",
      brand: "Marcenaria Irmãos Nascimento",
      priceMinor: 1_234_550,
      currency: "EUR",
      tags: ["living room", "birthday present"],
      foundLat: 41.15,
      foundLng: -8.61,
    });
    await owner.push("findCollections", { groupId, findId, collectionId: below.id });
    for (const person of [owner, member]) {
      const said = { groupId, authorId: person.id, sentAt: Date.now() };
      await person.push("reactions", { groupId, findId, userId: person.id, emoji: "👍" });
      await person.push("messages", { ...said, text: `What about this? ${LONG.find}` });
      await person.push("messages", { ...said, findId, text: "Is there a smaller one?" });
    }
    const { id: eventId } = await owner.push("events", {
      groupId,
      title: LONG.event,
      createdBy: owner.id,
      timeZone: "Europe/Lisbon",
      startAt: Date.parse("2090-06-20T19:00Z"),
      endAt: Date.parse("2090-06-21T01:00Z"),
      description: "Bring cash.",
      ...place,
    });
    await owner.push("eventFinds", { groupId, eventId, findId });
    await member.push("rsvps", { groupId, eventId, userId: member.id, answer: "going" });

    await provide({
      owner,
      member,
      groupId,
      findId,
      eventId,
      open: (path, person = owner) =>
        openDevice(person, { path: path.startsWith("/") ? path : `/groups/${groupId}?${path}` }),
    });
  },
});
