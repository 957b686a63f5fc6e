import type { Invitee } from "@/components/invites/invitee";

export const HAS_ADDRESS_BOOK = false;

export async function readAddressBook(): Promise<Invitee[] | null> {
  return null;
}
