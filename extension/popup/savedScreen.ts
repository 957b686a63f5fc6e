import { browser } from "wxt/browser";
import type { Account } from "../account/stored";
import { queuedFinds } from "../queue/queue";
import type { QueuedFind } from "../queue/queue";
import { box, button, element, fill, header, link, quiet, showScreen } from "./elements";

/** Follows the finds from the queue to the server for as long as it is on screen. */
export async function showSaved(
  account: Account,
  finds: QueuedFind[],
  groupNames: string,
  openAccount: () => Promise<void>,
): Promise<void> {
  const outcome = Object.assign(box("outcome"), { role: "status" });
  const say = (tone: string, title: string, ...rest: HTMLElement[]): void =>
    fill(outcome, box(`mark ${tone}`), element("h2", {}, title), ...rest);
  const done = Object.assign(
    button("Done", () => window.close(), "main"),
    { autofocus: true },
  );
  say("waiting", "Saving…", quiet("You can close this window."));
  showScreen(header("Save to Finds"), outcome, element("footer", {}, done));

  const ids = finds.map(({ find }) => find.id);
  async function update(): Promise<void> {
    const left = (await queuedFinds(account)).filter(({ find }) => ids.includes(find.id));
    const refusal = left.find((queued) => queued.refusal)?.refusal;
    if (refusal) {
      const title = left.length < ids.length ? "Not saved in every group" : "Not saved";
      say("refused", title, quiet(refusal), button("See what you wrote", openAccount));
    } else if (left.length > 0) {
      say(
        "waiting",
        "Waiting for the server",
        quiet("It is kept in this browser, and is sent as soon as the server answers."),
      );
    } else {
      say(
        "saved",
        `Saved in ${groupNames}`,
        link("Open in Finds", `${account.server}/finds/${ids[0]}`, "plain"),
      );
    }
  }
  await browser.runtime.sendMessage("send");
  browser.storage.local.onChanged.addListener(() => void update());
  await update();
}
