import { ServerRefusal } from "@finds/core/api/http";
import { parseServerAddress } from "@finds/core/links/serverAddress";
import { findsLabel } from "@finds/core/search/language/labels";
import { storage } from "wxt/utils/storage";
import { requestCode, sentCode, signIn } from "../account/signIn";
import type { SentCode } from "../account/signIn";
import type { Account } from "../account/stored";
import { queuedFinds } from "../queue/queue";
import { button, element, header, notice, quiet, showScreen } from "./elements";
import { FieldError, form, labelled } from "./forms";

const typedSignIn = storage.defineItem<Pick<Account, "server" | "contact">>("session:typedSignIn");

/** The server's refusal of what was typed goes beside that field. */
function blame(field: string): (error: unknown) => never {
  return (error) => {
    if (!(error instanceof ServerRefusal && error.status === 400)) throw error;
    throw new FieldError(field, error.message.replace(/^(email|phone|code): /, ""));
  };
}

async function endedNotice(account: Account): Promise<HTMLElement> {
  const { length } = await queuedFinds(account);
  const waiting = length > 0 ? ` to send ${findsLabel(length)}` : "";
  return notice("info", `Your session has ended. Sign in again${waiting}.`);
}

export async function showSignIn(
  earlier: Account | null,
  next: () => Promise<void>,
): Promise<void> {
  const typed = (await typedSignIn.getValue()) ?? earlier;
  const server = element("input", {
    name: "server",
    value: typed?.server ?? "",
    placeholder: "finds.example.org",
    inputMode: "url",
    autofocus: !typed?.server,
  });
  const contact = element("input", {
    name: "contact",
    value: typed?.contact ?? "",
    placeholder: "ana@example.org or +351 912 345 678",
    autocomplete: "username",
    autofocus: Boolean(typed?.server),
  });
  const signInForm = form({
    fields: [
      earlier ? await endedNotice(earlier) : quiet("Use the account that you have in the app."),
      labelled("Server address", server),
      labelled("Email or phone", contact),
    ],
    action: "Send a code",
    busyAction: "Sending…",
    async submit() {
      const address = parseServerAddress(server.value);
      if (!address.ok) throw new FieldError("server", address.message);
      if (!/[@\d]/.test(contact.value)) {
        throw new FieldError("contact", "Enter your email address or phone number");
      }
      await requestCode(address.url, contact.value.trim()).catch(blame("contact"));
      await next();
    },
  });
  signInForm.oninput = () => typedSignIn.setValue({ server: server.value, contact: contact.value });
  showScreen(header("Sign in to Finds"), signInForm);
}

export function showCode(sent: SentCode, back: () => Promise<void>): void {
  const code = element("input", {
    name: "code",
    className: "code",
    inputMode: "numeric",
    autocomplete: "one-time-code",
    autofocus: true,
  });
  const whereabouts = sent.printed
    ? `This server sends no messages. The code for ${sent.sentTo} is printed in its terminal.`
    : `The code is on its way to ${sent.sentTo}. You can close this window while you fetch it.`;
  showScreen(
    header("Enter the code"),
    form({
      fields: [quiet(whereabouts), labelled("Six-digit code", code)],
      action: "Sign in",
      busyAction: "Signing in…",
      otherAction: button("Get a new code", () => sentCode.removeValue().then(back)),
      submit: () => signIn(sent, code.value).catch(blame("code")),
    }),
  );
}
