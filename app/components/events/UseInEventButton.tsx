import { changeAttachments } from "@finds/core/device/actions/events";
import { eventTimes } from "@finds/core/events/eventTimes";
import type { Find } from "@finds/core/records/types";
import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useMinute } from "@/hooks/useMinute";
import { tick } from "@/platform/haptics";
import { useEvents } from "./useEvents";

type Attachable = Pick<Find, "id" | "groupId">;

export function UseInEventButton({ find }: { find: Attachable }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label="Use in event"
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} onClose={close} title="Use in event">
        <EventChoices find={find} onLeave={close} />
      </Sheet>
    </>
  );
}

function EventChoices({ find, onLeave }: { find: Attachable; onLeave: () => void }): ReactNode {
  const { store } = useDevice();
  const now = useMinute();
  const [{ data, error }, showMore] = useEvents(find.groupId);

  function create(): void {
    onLeave();
    router.push({ pathname: "/events/new", params: { groupId: find.groupId, findId: find.id } });
  }

  function toggle(eventId: string, isAttached: boolean): void {
    tick();
    changeAttachments(store, eventId, { [isAttached ? "detach" : "attach"]: [find.id] }).catch(
      showError,
    );
  }

  return (
    <View>
      <ErrorBanner error={error} />
      <ListRow icon="add" title="New event" onPress={create} />
      {data?.upcoming.map(({ event, findIds }) => (
        <ListRow
          key={event.id}
          icon="calendar-outline"
          title={event.title}
          detail={eventTimes(event, { now }).when}
          checked={findIds.includes(find.id)}
          onPress={() => toggle(event.id, findIds.includes(find.id))}
        />
      ))}
      {data?.hasMore && data.past.length === 0 && (
        <Button variant="plain" label="Show later events" onPress={showMore} />
      )}
    </View>
  );
}
