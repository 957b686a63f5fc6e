import { z } from "zod";
import { jsonIn } from "../json";

const texts = z.array(z.string()).catch([]);
const contactShape = z.object({ name: z.string().catch(""), phones: texts, emails: texts });

/** What a find's `contactJson` holds. */
export type ContactCard = z.output<typeof contactShape>;

/** Any client can write `contactJson`, so what can't be read is left empty. */
export function readContact(contactJson: string | null): ContactCard {
  const contact = contactShape.safeParse(jsonIn(contactJson ?? ""));
  return contact.data ?? { name: "", phones: [], emails: [] };
}
