import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EventScreen } from "@/components/events/EventScreen";

export default function EventRoute(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventScreen key={eventId} eventId={eventId} />;
}
