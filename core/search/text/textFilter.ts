import type { Db } from "../../db/schema";
import type { FindSet } from "../columns/findSet";
import type { ScopedGroup } from "../tables";
import { textEngineOf } from "./engines";
import { termsOf } from "./terms";
import type { Terms } from "./terms";

/** One typed text. It is looked up only in groups that other filters leave finds in, and once. */
export class TextFilter {
  readonly terms: Terms;
  /** Finds with every required term in the title, in the groups looked up so far. */
  readonly inTitle: FindSet;
  private readonly db: Db;
  private readonly matching: FindSet;
  private readonly excluded: FindSet;
  private readonly waiting: Record<keyof Terms, Set<ScopedGroup>>;

  constructor(db: Db, groups: readonly ScopedGroup[], none: FindSet, text: string) {
    this.db = db;
    this.terms = termsOf(text);
    [this.inTitle, this.matching, this.excluded] = [none.copy(), none.copy(), none.copy()];
    this.waiting = { required: new Set(groups), excluded: new Set(groups) };
  }

  async narrow(finds: FindSet): Promise<void> {
    if (this.terms.required.length > 0) {
      await this.lookUp("required", finds);
      finds.keep(this.matching);
    }
    if (this.terms.excluded.length > 0) {
      await this.lookUp("excluded", finds);
      finds.drop(this.excluded);
    }
  }

  private async lookUp(kind: keyof Terms, among: FindSet): Promise<void> {
    const groups = [...this.waiting[kind]].filter((group) =>
      among.hasAny(group.firstBlock, group.blocks),
    );
    if (groups.length === 0) return;
    const numbers = groups.map((group) => group.number);
    const needs = kind === "required" ? "all" : "any";
    const matches = await textEngineOf(this.db).match(this.db, numbers, this.terms[kind], needs);
    matches.forEach(({ slots, titleSlots }, at) => {
      const group = groups[at] as ScopedGroup;
      this.waiting[kind].delete(group);
      (kind === "required" ? this.matching : this.excluded).add(group.firstBlock, slots);
      if (kind === "required") this.inTitle.add(group.firstBlock, titleSlots);
    });
  }
}
