import { findsLabel } from "@finds/core/search/language/labels";
import { signOut } from "../account/signIn";
import type { Account } from "../account/stored";
import { discard, queuedFinds } from "../queue/queue";
import type { QueuedFind } from "../queue/queue";
import { box, button, element, fill, header, link, notice, quiet, showScreen } from "./elements";

/** A refused find shows all that was typed, so that it can be copied before it is discarded. */
function unsentCard(queued: QueuedFind, refresh: () => Promise<void>): HTMLElement {
  const { find, refusal } = queued;
  if (!refusal) {
    return box("card", element("strong", {}, find.title), quiet("Waiting for the server"));
  }
  return box(
    "card",
    link(find.title, find.url ?? ""),
    find.note && element("p", {}, find.note),
    find.tags.length > 0 && quiet(find.tags.join(", ")),
    notice("danger", `Not saved. ${refusal}`),
    button("Discard", () => discard(queued).then(refresh)),
  );
}

export async function showAccount(account: Account, back: () => Promise<void>): Promise<void> {
  const queued = await queuedFinds(account);
  const footer = element("footer", {});
  const leave = (): Promise<void> => signOut(account);
  const warn = (): void =>
    fill(
      footer,
      notice("danger", `Signing out discards ${findsLabel(queued.length)} not yet sent.`),
      button("Sign out anyway", leave, "outlined"),
    );
  fill(footer, button("Sign out", queued.length > 0 ? warn : leave, "outlined"));

  showScreen(
    header("Account", button("Back", back)),
    box(
      "fields",
      box(
        "card",
        element("strong", {}, account.displayName),
        quiet(account.contact),
        link(account.server, account.server),
      ),
      queued.length > 0 && element("h2", {}, "Not sent"),
      ...queued.map((each) => unsentCard(each, () => showAccount(account, back))),
    ),
    footer,
  );
}
