import { browser } from "wxt/browser";
import { sentCode } from "../account/signIn";
import { storedAccount, storedSession } from "../account/stored";
import { currentSubject } from "../page/subject";
import type { Subject } from "../page/subject";
import { showAccount } from "./accountScreen";
import { showSave } from "./saveScreen";
import { showCode, showSignIn } from "./signInScreens";

let subject: Promise<Subject | null> | undefined;

/** Shows the screen that fits what is stored. Other screens come back here when they are done. */
export async function showStart(): Promise<void> {
  const account = await storedAccount.getValue();
  if (!account || !(await storedSession.getValue())) {
    const sent = await sentCode.getValue();
    return sent ? showCode(sent, showStart) : showSignIn(account, showStart);
  }
  void browser.runtime.sendMessage("send");
  subject ??= currentSubject(account);
  await showSave(account, await subject, {
    reload: showStart,
    openAccount: () => showAccount(account, showStart),
  });
}
