import type { Cancel, Clock } from "../../clock";
import { createListeners } from "../../listeners";
import { SEARCH_LIMITS } from "../query";
import type { SearchQuery } from "../query";
import type { SearchResult } from "../result";

export const TYPING_PAUSE_MS = 300;
export const ALONE_AFTER_MS = 2000;
export const PAGE_SIZE = 20;

export interface SearchSides {
  device(query: SearchQuery): Promise<SearchResult>;
  server(query: SearchQuery, signal: AbortSignal): Promise<SearchResult>;
  /** False while offline, or while the searched groups hold changes that the server lacks. */
  serverIsCurrent(query: SearchQuery): Promise<boolean>;
}

export interface Answer {
  /** What `result` answers. It trails the newest query only until the device has replied. */
  query: SearchQuery | null;
  /** Every page loaded so far, as one. */
  result: SearchResult | null;
  from: "device" | "server";
  /** The device's answer has gone unconfirmed for two seconds. */
  alone: boolean;
  error: Error | null;
}

/** One query against one state of the data. Whatever arrives for an ended round is dropped. */
interface Round {
  query: SearchQuery;
  ended: AbortController;
  /** How many hits to show. It grows as the person scrolls. */
  depth: number;
  confirmed: boolean;
}

/** Without a reason, aborting makes an error with a stack trace on every keystroke. */
const ENDED = "The round has ended";

type Ask = (query: SearchQuery) => Promise<SearchResult>;

/** Loads pages after `start` until there are `depth` hits. */
async function pagesOf(ask: Ask, round: Round, start?: SearchResult): Promise<SearchResult> {
  const limit = (held: number): number => Math.min(round.depth - held, SEARCH_LIMITS.pageSize);
  let all = start ?? (await ask({ ...round.query, limit: limit(0) }));
  while (all.cursor !== null && all.hits.length < round.depth && !round.ended.signal.aborted) {
    const { hits, cursor } = all;
    const next = await ask({ ...round.query, insights: null, cursor, limit: limit(hits.length) });
    // An edit between two pages can move a find from one to the other.
    const held = new Set(hits.map((hit) => hit.find.id));
    const added = next.hits.filter((hit) => !held.has(hit.find.id));
    all = { ...all, hits: [...hits, ...added], cursor: next.cursor };
  }
  return all;
}

/** Shows the device's answer at once, then lets the server's take over. */
export class Handover {
  private answer: Answer = { query: null, result: null, from: "device", alone: false, error: null };
  private round: Round | null = null;
  private deviceIsBusy = false;
  private cancelPause?: Cancel;
  private cancelAlone?: Cancel;
  private readonly changes = createListeners();
  private readonly clock: Clock;
  private readonly sides: SearchSides;

  constructor(sides: SearchSides, clock: Clock) {
    this.sides = sides;
    this.clock = clock;
  }

  readonly current = (): Answer => this.answer;

  readonly subscribe = this.changes.subscribe;

  /** Asking for the query already shown searches again, as far down as the person had scrolled. */
  ask(query: SearchQuery): void {
    const same = JSON.stringify(query) === JSON.stringify(this.round?.query);
    const depth = (same && this.round?.depth) || PAGE_SIZE;
    this.stop();
    const round = { query, depth, ended: new AbortController(), confirmed: false };
    this.round = round;
    void this.askDevice();
    this.cancelPause = this.clock.after(TYPING_PAUSE_MS, () => void this.askServer(round));
  }

  /** For a local write, a pull or a reconnect, after which the server's answer may be stale. */
  refresh(): void {
    if (this.round && !this.round.ended.signal.aborted) this.ask(this.round.query);
  }

  async loadMore(): Promise<void> {
    const { round } = this;
    const { query, result, from } = this.answer;
    if (!round || query !== round.query || !result?.cursor) return;
    if (result.hits.length < round.depth) return;
    round.depth = result.hits.length + PAGE_SIZE;
    const onDevice: Ask = (page) => this.sides.device(page);
    const onServer: Ask = (page) =>
      this.sides.server(page, round.ended.signal).catch(() => onDevice(page));
    try {
      const longer = await pagesOf(from === "server" ? onServer : onDevice, round, result);
      if (this.answer.result === result) this.show(round, { result: longer });
    } catch (error) {
      this.show(round, { error: error as Error });
    }
  }

  stop(): void {
    this.round?.ended.abort(ENDED);
    this.cancelPause?.();
    this.cancelAlone?.();
  }

  /** One search at a time: keystrokes that come during it are answered together by the next. */
  private async askDevice(): Promise<void> {
    const { round } = this;
    if (!round || this.deviceIsBusy) return;
    this.deviceIsBusy = true;
    const change = await pagesOf((page) => this.sides.device(page), round).then(
      (result) => ({ result, error: null }),
      (error: Error) => ({ result: null, error }),
    );
    this.deviceIsBusy = false;
    const newest = this.round ?? round;
    // A superseded answer still beats the older one on screen, or fast typing would show nothing.
    if (!newest.confirmed) this.show(newest, { ...change, query: round.query, from: "device" });
    if (newest !== round) return this.askDevice();
    if (round.confirmed || round.ended.signal.aborted) return;
    this.cancelAlone = this.clock.after(ALONE_AFTER_MS, () => this.show(round, { alone: true }));
  }

  private async askServer(round: Round): Promise<void> {
    const { signal } = round.ended;
    try {
      if (!(await this.sides.serverIsCurrent(round.query)) || signal.aborted) return;
      const result = await pagesOf((page) => this.sides.server(page, signal), round);
      if (signal.aborted) return;
      round.confirmed = true;
      this.cancelAlone?.();
      // Usually the two agree, and keeping the same rows spares the screen from drawing them again.
      const shown = this.answer.result?.hits;
      if (shown && JSON.stringify(shown) === JSON.stringify(result.hits)) result.hits = shown;
      this.show(round, { query: round.query, result, from: "server", alone: false, error: null });
    } catch {
      // The device's answer stands, and `alone` will say so.
    }
  }

  private show(round: Round, change: Partial<Answer>): void {
    if (round.ended.signal.aborted) return;
    this.answer = { ...this.answer, ...change };
    this.changes.emit();
  }
}
