import { space } from "@finds/core/look/tokens";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { tick } from "@/platform/haptics";
import { currentPosition } from "@/platform/location";
import type { NamedPlace } from "./lookUpPlace";
import { usePlaceMatches } from "./usePlaceMatches";

const CURRENT_POSITION = "Current position";

export interface PickedPlace extends NamedPlace {
  kind: "current" | "saved" | "town";
}

interface PlaceSearchProps {
  onPick: (place: PickedPlace) => void;
  autoFocus?: boolean;
}

/** A plain column, for a sheet or a scrolling screen. All three kinds of place work offline. */
export function PlaceSearch({ onPick, autoFocus }: PlaceSearchProps): ReactNode {
  const [typed, setTyped] = useState("");
  const { saved, towns, isLooking } = usePlaceMatches(typed);
  const { online } = useSyncStatus();
  const isBlank = typed.trim() === "";

  function pick(kind: PickedPlace["kind"], { name, lat, lng }: NamedPlace): void {
    tick();
    onPick({ kind, name, lat, lng });
  }

  const locating = useMutation({ mutationFn: currentPosition });
  const locate = (): void =>
    locating.mutate(undefined, {
      onSuccess: (position) => pick("current", { name: CURRENT_POSITION, ...position }),
    });

  const savedRows = saved.map((place, index) => (
    <ListRow
      key={index}
      icon="bookmark-outline"
      title={place.name}
      detail={`Saved in ${place.groupName}`}
      onPress={() => pick("saved", place)}
    />
  ));
  const townRows = towns.map((town, index) => (
    <ListRow
      key={index}
      icon="business-outline"
      title={town.name}
      detail={town.region}
      onPress={() => pick("town", town)}
    />
  ));
  const leading = towns[0]?.exact ? 1 : 0;

  return (
    <View style={styles.column}>
      <TextField
        label="Town or saved place"
        placeholder="Town or saved place"
        hideLabel
        rounded
        icon="search"
        value={typed}
        onChangeText={setTyped}
        autoFocus={autoFocus}
        autoCorrect={false}
      />
      <ErrorBanner error={isBlank && locating.error} />
      <View>
        {isBlank && (
          <ListRow
            icon="navigate-outline"
            title={CURRENT_POSITION}
            detail={locating.isPending ? "Finding where you are…" : undefined}
            disabled={locating.isPending}
            onPress={locate}
          />
        )}
        {townRows.slice(0, leading)}
        {savedRows}
        {townRows.slice(leading)}
      </View>
      {!isBlank && saved.length + towns.length === 0 && (
        <Text role="status" color="quietText">
          {isLooking
            ? "Looking…"
            : online === false
              ? "No place by that name. Offline, only larger towns are known."
              : "No place by that name. Try the nearest town."}
        </Text>
      )}
      {towns.length > 0 && (
        <Text variant="caption" color="quietText">
          Towns from GeoNames, CC BY 4.0
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: space.sm } });
