import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-contacts";
import type { Invitee } from "@/components/invites/invitee";

export const HAS_ADDRESS_BOOK = true;

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

/** The contacts that can be sent an invite, or null if the person refuses access. */
export async function readAddressBook(): Promise<Invitee[] | null> {
  // iOS asks only once which contacts to share, and those may not be the people wanted now.
  if ((await getPermissionsAsync()).accessPrivileges === "limited")
    await Contact.presentAccessPicker();
  if (!(await requestPermissionsAsync()).granted) return null;
  const contacts = await Contact.getAllDetails(FIELDS, { sortOrder: ContactsSortOrder.GivenName });
  return contacts.flatMap(({ id, fullName, phones, emails }) => {
    const phone = (phones?.find(({ label }) => /mobile|iphone/i.test(label ?? "")) ?? phones?.[0])
      ?.number;
    const address = phone || emails?.[0]?.address;
    if (!address) return [];
    return { id, name: fullName || address, channel: phone ? "phone" : "email", address };
  });
}
