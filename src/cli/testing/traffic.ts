import type { Version } from "@finds/core/records/types";
import type { Dice } from "@finds/core/search/testing/dice";
import { EMOJI, randomFindFields } from "@finds/core/search/testing/generators";
import { formWith, pushAll } from "../../files/testing/uploads";
import type { Person } from "../../testing/caller";

type Write = Parameters<typeof pushAll>[1][number];

/** From 36 KB to 4 MB, and known from the id alone. */
export function bytesOf(fileId: string): string {
  return fileId.repeat(1000 + 400 * parseInt(fileId.slice(0, 2), 16));
}

/** Keeps a server busy with one person's saves, edits, reactions, deletes and uploads. */
export class Traffic {
  /** The last version of each record that the server has promised to hold. */
  acknowledged = new Map<string, Version>();
  /** Pushes that got no reply. */
  unanswered: Pick<Version, "id" | "updatedAt">[][] = [];
  readonly counts = { acknowledgedWrites: 0, acknowledgedUploads: 0 };
  private readonly dice: Dice;
  private readonly groupId: string;
  /** Finds from earlier rounds. Each is changed once a round at most, so no two pushes race. */
  private untouched: Version[] = [];
  private stamp = 0;

  constructor(dice: Dice, groupId: string) {
    this.dice = dice;
    this.groupId = groupId;
  }

  /** Calls `kill` after so many replies, and goes on until the server stops answering. */
  async runUntil(person: Person, replies: number, kill: () => Promise<void>): Promise<void> {
    let killing: Promise<void> | undefined;
    let left = replies;
    const [push, upload] = [() => this.pushSome(person), () => this.uploadOne(person)];
    const workers = [push, push, upload, upload].map(async (step) => {
      try {
        for (;;) {
          await step();
          if (--left <= 0) killing ??= kill();
        }
      } catch (error) {
        const isLostConnection = error instanceof Error && "code" in error;
        if (!killing || !isLostConnection) throw error;
      }
    });
    await Promise.all(workers);
    await killing;
  }

  goOnFrom(held: Map<string, Version>): void {
    this.acknowledged = held;
    this.unanswered = [];
    this.untouched = [...held.values()].filter((record) => "title" in record);
  }

  private async push(person: Person, writes: Write[]): Promise<void> {
    const updatedAt = ++this.stamp;
    const changes = writes.map(({ table, record }) => ({
      table,
      record: { ...record, groupId: this.groupId, updatedAt },
    }));
    const sent = changes.map(({ record }) => record);
    this.unanswered.push(sent);
    const { results } = await pushAll(person, changes);
    this.unanswered = this.unanswered.filter((other) => other !== sent);
    for (const { record } of results) if (record) this.acknowledged.set(record.id, record);
    this.counts.acknowledgedWrites += results.length;
  }

  private newFind({ id: foundById }: Person, fileId?: string): Write {
    const origin = { foundById, foundAt: this.dice.between(1, 12), source: "app" };
    const record = { ...randomFindFields(this.dice), ...origin, fileId, id: this.dice.uuid() };
    return { table: "finds", record };
  }

  private randomWrite(person: Person): Write {
    const { dice, untouched } = this;
    const [old] = dice.chance(0.6) ? untouched.splice(dice.between(0, untouched.length), 1) : [];
    if (!old) return this.newFind(person);
    if (dice.chance(0.5)) return { table: "finds", record: { ...old, deleted: true } };
    if (dice.chance(0.5)) return { table: "finds", record: { ...old, ...randomFindFields(dice) } };
    const reaction = { findId: old.id, userId: person.id, emoji: dice.pick(EMOJI) };
    return { table: "reactions", record: { id: dice.uuid(), ...reaction } };
  }

  private pushSome(person: Person): Promise<void> {
    const writes = this.dice.times(1, 20, () => this.randomWrite(person));
    return this.push(person, writes);
  }

  private async uploadOne(person: Person): Promise<void> {
    const id = this.dice.uuid();
    const [find, bytes] = [this.newFind(person, id), bytesOf(id)];
    const file = { id, findId: find.record.id, sizeBytes: bytes.length };
    await this.push(person, [find, { table: "files", record: file }]);

    const { uploadedAt: _unknownUntilReply, ...announced } = {
      uploadedAt: null,
      ...this.acknowledged.get(id),
    };
    this.acknowledged.set(id, announced as Version);
    const reply = await person.ok<object>("POST", "/files", formWith(id, bytes));
    this.acknowledged.set(id, { ...announced, ...reply } as Version);
    this.counts.acknowledgedUploads++;
  }
}
