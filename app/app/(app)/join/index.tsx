export { EnterInvite as default } from "@/components/invites/EnterInvite";
