import type { ContactCard } from "@finds/core/finds/contact";
import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import { permissionRefused } from "./pickers";

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

async function pick(): Promise<ContactCard | null> {
  // The picker needs no permission, but reading the chosen contact does.
  if (!(await requestPermissionsAsync()).granted) {
    throw permissionRefused("contacts", "type the details below");
  }
  const details = await (await Contact.presentPicker())?.getDetails(FIELDS);
  if (!details) return null;
  return {
    name: details.fullName ?? "",
    phones: (details.phones ?? []).flatMap(({ number }) => number ?? []),
    emails: (details.emails ?? []).flatMap(({ address }) => address ?? []),
  };
}

/** Null where there is no address book. */
export const pickContact: (() => Promise<ContactCard | null>) | null = pick;
