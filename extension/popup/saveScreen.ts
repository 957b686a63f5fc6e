import { SignedOut } from "@finds/core/api/client";
import type { SavedPage, SavingGroup } from "@finds/core/links/saving";
import { storage } from "wxt/utils/storage";
import { fetchGroups, savedCopies } from "../account/lookups";
import { lastChoice, storedGroups } from "../account/stored";
import type { Account } from "../account/stored";
import type { Subject } from "../page/subject";
import { queuedFinds, queueFinds } from "../queue/queue";
import { destinations } from "./destinations";
import {
  box,
  button,
  element,
  fill,
  header,
  link,
  listNames,
  notice,
  quiet,
  showScreen,
} from "./elements";
import { findInputs } from "./findInputs";
import type { Edits } from "./findInputs";
import { FieldError, form, messageOf } from "./forms";
import { showSaved } from "./savedScreen";

interface Navigation {
  reload: () => Promise<void>;
  openAccount: () => Promise<void>;
}

const namesOf = (groups: SavingGroup[], ids: string[]): string =>
  listNames(groups.filter(({ id }) => ids.includes(id)).map(({ name }) => name));

function alreadySaved(account: Account, groups: SavingGroup[], copies: SavedPage[]): Node | null {
  const names = namesOf(
    groups,
    copies.map(({ groupId }) => groupId),
  );
  const open = link("Open", `${account.server}/finds/${copies[0]?.findId}`);
  return names ? notice("info", `Already saved in ${names}. `, open) : null;
}

async function saveForm(
  account: Account,
  subject: Subject,
  [known, fetched]: [SavingGroup[], Promise<SavingGroup[]>],
  { openAccount }: Navigation,
): Promise<HTMLFormElement> {
  // A popup closes at any click outside it, so what was typed is kept until the browser closes.
  const draft = `session:draft-${subject.url}` as const;
  const inputs = findInputs(subject.url, (await storage.getItem<Edits>(draft)) ?? {});
  inputs.prefill(subject.known);
  void subject.read().then((metadata) => metadata && inputs.prefill(metadata));

  let groups = known;
  const picker = destinations();
  picker.show(groups, await lastChoice.getValue());

  const notices = box("notices");
  void Promise.all([
    savedCopies(account, subject.url),
    fetched.then(
      (latest) => picker.show((groups = latest), picker.choice()),
      () => notice("info", "Can't reach the server. What you save is sent later."),
    ),
  ]).then(([copies, offline]) =>
    fill(notices, offline ?? null, alreadySaved(account, groups, copies)),
  );

  const created = form({
    fields: [notices, ...inputs.page, picker.element, inputs.own],
    action: "Save",
    busyAction: "Saving…",
    async submit() {
      const fields = inputs.read();
      const choice = picker.choice();
      const groupIds = Object.keys(choice);
      if (groupIds.length === 0) throw new FieldError("groups", "Choose at least one group");
      const finds = await queueFinds(account, fields, choice);
      void lastChoice.setValue(choice);
      void storage.removeItem(draft);
      await showSaved(account, finds, namesOf(groups, groupIds), openAccount);
    },
  });
  created.oninput = () => storage.setItem(draft, inputs.edits);
  return created;
}

export async function showSave(
  account: Account,
  subject: Subject | null,
  navigation: Navigation,
): Promise<void> {
  const unsent = (await queuedFinds(account)).length;
  const toAccount = button(unsent > 0 ? `${unsent} not sent` : "Account", navigation.openAccount);
  const show = (content: HTMLElement): void =>
    showScreen(header("Save to Finds", toAccount), content);
  const explain = (title: string, text: string, action?: HTMLElement): void =>
    show(
      Object.assign(box("outcome", element("h2", {}, title), quiet(text), action), {
        role: "status",
      }),
    );

  if (!subject) {
    return explain(
      "This page can't be saved",
      "Finds saves web pages, whose address starts with http or https.",
    );
  }

  const fetched = fetchGroups(account);
  let groups = (await storedGroups.getValue()) ?? [];
  if (groups.length === 0) {
    explain("Loading your groups…", account.server);
    try {
      groups = await fetched;
    } catch (error) {
      if (error instanceof SignedOut) return;
      return explain(
        "Your groups didn't load",
        messageOf(error),
        button("Try again", navigation.reload, "main"),
      );
    }
  }
  if (groups.length === 0) {
    return explain(
      "Create your first group",
      "Finds are saved in groups. Create or join one in the app, then come back.",
      link("Open Finds", account.server, "main"),
    );
  }
  show(await saveForm(account, subject, [groups, fetched], navigation));
}
