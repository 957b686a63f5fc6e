/** A contact as the invite needs them. It never leaves the phone. */
export interface Invitee {
  id: string;
  name: string;
  channel: "phone" | "email";
  address: string;
}
