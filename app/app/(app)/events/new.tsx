import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NewEvent } from "@/components/events/NewEvent";

export default function NewEventRoute(): ReactNode {
  const { groupId = "", findId } = useLocalSearchParams<{ groupId?: string; findId?: string }>();
  return <NewEvent groupId={groupId} findId={findId} />;
}
