import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditEvent } from "@/components/events/EditEvent";

export default function EditEventRoute(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EditEvent key={eventId} eventId={eventId} />;
}
