import { Refusal } from "@finds/core/refusal";
import { createTransport } from "nodemailer";
import type { Logger } from "pino";
import type { Settings } from "../env";
import type { Destination } from "./addresses";
import { CODE_MINUTES } from "./codes";

const TIMEOUT_MS = 10_000;

export interface Delivery {
  to: Destination;
  code: string;
  link: string;
}

/** Gets a sign-in code to its owner. */
export type Courier = (delivery: Delivery) => Promise<void>;

const printInTerminal: Courier = async ({ to, code, link }) => {
  console.log(`Sign-in code for ${to.subject}: ${code}${to.kind === "email" ? ` or ${link}` : ""}`);
};

function mailThrough(url: string, from: string): Courier {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async ({ to, code, link }) => {
    await transport.sendMail({
      from,
      to: { name: "", address: to.subject },
      subject: "Sign in to Finds",
      text: [
        `Your sign-in code is ${code}.`,
        `Or open this link to sign in:\n${link}`,
        `Either works once, within ${CODE_MINUTES} minutes.\nIf you didn't ask for it, ignore this mail.`,
      ].join("\n\n"),
    });
  };
}

function textThrough(url: string): Courier {
  return async ({ to, code }) => {
    const response = await fetch(url, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ to: to.subject, text: `${code} is your Finds sign-in code.` }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The webhook answered ${response.status}`);
  };
}

export function isPrinted(settings: Settings, kind: Destination["kind"]): boolean {
  return !(kind === "email" ? settings.SMTP_URL : settings.SMS_WEBHOOK_URL);
}

export function createCourier(settings: Settings, publicUrl: string, log: Logger): Courier {
  const { SMTP_URL, SMS_WEBHOOK_URL } = settings;
  const from = settings.MAIL_FROM ?? `Finds <finds@${new URL(publicUrl).hostname}>`;
  const couriers = {
    email: SMTP_URL ? mailThrough(SMTP_URL, from) : printInTerminal,
    phone: SMS_WEBHOOK_URL ? textThrough(SMS_WEBHOOK_URL) : printInTerminal,
  };
  return (delivery) =>
    couriers[delivery.to.kind](delivery).catch((error: Error) => {
      // The error's other fields can hold the address of the service, password and all.
      log.error({ kind: delivery.to.kind, reason: error.message }, "sign-in code not sent");
      const what = delivery.to.kind === "email" ? "mail" : "text message";
      throw new Refusal("delivery_failed", `The ${what} couldn't be sent. Try again.`);
    });
}
