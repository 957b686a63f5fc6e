export { CreateGroup as default } from "@/components/groups/CreateGroup";
