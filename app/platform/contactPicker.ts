import type { ContactCard } from "@finds/core/finds/contact";
import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import { permissionRefused } from "./pickers";

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

const INSTEAD = "type the details below";

async function pick(): Promise<ContactCard | null> {
  // The picker needs no permission, but reading the chosen contact does.
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) throw permissionRefused("contacts", INSTEAD);
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const details = await contact.getDetails(FIELDS).catch((error: unknown) => {
    // With limited access, iOS lists everyone but then finds only those who were shared.
    throw accessPrivileges === "limited" ? permissionRefused("contact you chose", INSTEAD) : error;
  });
  return {
    name: details.fullName ?? "",
    phones: (details.phones ?? []).flatMap(({ number }) => number ?? []),
    emails: (details.emails ?? []).flatMap(({ address }) => address ?? []),
  };
}

/** Null where there is no address book. */
export const pickContact: (() => Promise<ContactCard | null>) | null = pick;
