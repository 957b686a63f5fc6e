import type { Position } from "@finds/core/records/types";
import type { ReactNode } from "react";
import { Linking, Platform, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { showError } from "@/components/ui/Toast";
import { MapCanvas } from "./MapCanvas";
import { MAP_HEIGHT } from "./mapSettings";
import type { MapCanvasProps } from "./mapSettings";

function mapsLink({ lat, lng }: Position): string {
  return Platform.select({
    ios: `maps://?ll=${lat},${lng}&q=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`,
  });
}

/** A pin on the bundled tiles. They have no streets, so a fixed pin offers the person's maps app. */
export function PlaceMap({ position, onPick }: MapCanvasProps): ReactNode {
  return (
    <Card padding="none">
      <View style={{ height: MAP_HEIGHT }}>
        <MapCanvas position={position} onPick={onPick} />
      </View>
      {position && !onPick && (
        <Button
          variant="plain"
          icon="navigate-outline"
          label="Open in Maps"
          onPress={() => Linking.openURL(mapsLink(position)).catch(showError)}
        />
      )}
    </Card>
  );
}
