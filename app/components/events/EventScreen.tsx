import { changeAttachments, deleteEvent } from "@finds/core/device/actions/events";
import type { EventDetail } from "@finds/core/device/reads/events";
import { eventTimes } from "@finds/core/events/eventTimes";
import { space } from "@finds/core/look/tokens";
import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LinkedText } from "@/components/chat/LinkedText";
import { FindCard } from "@/components/finds/FindCard";
import { useCardLookups } from "@/components/finds/useCardLookups";
import { PlaceMap } from "@/components/map/PlaceMap";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { goBack, Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useMinute } from "@/hooks/useMinute";
import { AnswerPanel } from "./AnswerPanel";
import { CalendarLeaf } from "./CalendarLeaf";
import { EventUnavailable } from "./EventUnavailable";
import { FindPicker } from "./FindPicker";
import { useEvent } from "./useEvents";

export function EventScreen({ eventId }: { eventId: string }): ReactNode {
  const query = useEvent(eventId);
  if (!query.data) return <EventUnavailable query={query} missing="event" />;
  const { event, groupName, mayEdit } = query.data;
  const { placeName, lat, lng, description } = event;
  const edit = (
    <IconButton
      icon="create-outline"
      label="Edit event"
      onPress={() => router.push(`/events/${eventId}/edit`)}
    />
  );
  return (
    <Screen title="Event" subtitle={groupName} actions={mayEdit && edit} scroll>
      <Heading detail={query.data} />
      {description && <LinkedText selectable text={description} />}
      <AnswerPanel summary={query.data} />
      <AttachedFinds detail={query.data} />
      {lat !== null && lng !== null && (
        <View style={styles.section}>
          <SectionHeader icon="location-outline" title={placeName ?? "Place"} />
          <PlaceMap position={{ lat, lng }} />
        </View>
      )}
      {mayEdit && <DeleteButton eventId={eventId} />}
    </Screen>
  );
}

function Heading({ detail: { event } }: { detail: EventDetail }): ReactNode {
  const now = useMinute();
  const times = eventTimes(event, { now });
  return (
    <View style={styles.heading}>
      <CalendarLeaf times={times} isPast={event.endAt < now} />
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="heading" selectable>
          {event.title}
        </Text>
        <Text>{times.when}</Text>
        {times.whenHere && (
          <Text variant="caption" color="quietText">
            {times.whenHere}
          </Text>
        )}
        {event.placeName && (
          <Text color="quietText" selectable>
            {event.placeName}
          </Text>
        )}
      </View>
    </View>
  );
}

function AttachedFinds({ detail: { event, hits, findIds } }: { detail: EventDetail }): ReactNode {
  const { store } = useDevice();
  const lookups = useCardLookups();
  const [isPicking, setPicking] = useState(false);
  const toggle = (findId: string, isChosen: boolean): void =>
    void changeAttachments(store, event.id, { [isChosen ? "attach" : "detach"]: [findId] }).catch(
      showError,
    );
  return (
    <View style={styles.section}>
      <SectionHeader
        icon="bookmark-outline"
        title="Finds"
        action={<Button variant="plain" label="Attach finds" onPress={() => setPicking(true)} />}
      />
      {hits.map((hit) => (
        <FindCard key={hit.find.id} hit={hit} lookups={lookups} />
      ))}
      {hits.length === 0 && (
        <Text color="quietText">Attach the tickets, places or links that go with it.</Text>
      )}
      <FindPicker
        open={isPicking}
        onClose={() => setPicking(false)}
        groupId={event.groupId}
        chosenIds={findIds}
        onToggle={toggle}
      />
    </View>
  );
}

function DeleteButton({ eventId }: { eventId: string }): ReactNode {
  const { store } = useDevice();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete event"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        onClose={() => setAsking(false)}
        title="Delete this event?"
        message="It will be deleted for everyone, with their answers. Its finds stay in the group."
        confirmLabel="Delete for everyone"
        onConfirm={() => deleteEvent(store, eventId).then(goBack)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: space.md },
  texts: { flex: 1, gap: 2 },
  section: { gap: space.md },
});
