import { palettes } from "@finds/core/look/tokens";
import type { TownLabel } from "@finds/core/places/townLabels";
import type { Position } from "@finds/core/records/types";
import { useQuery } from "@tanstack/react-query";
import { Directory, File, Paths } from "expo-file-system";
import { useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, UrlTile } from "react-native-maps";
import type { LatLng, Region } from "react-native-maps";
import { ErrorState, LoadingState } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/theme";
import { townsIn, ZOOM } from "./mapSettings";
import type { MapCanvasProps } from "./mapSettings";

/** MapKit reads tiles only from files, so they are unpacked into the cache on first use. */
async function unpackTiles(): Promise<string> {
  const folder = new Directory(Paths.cache, "map");
  const finished = new File(folder, "finished");
  if (!finished.exists) {
    const { zooms, pictures } = (await import("@/assets/map/tiles.generated.json")).default;
    folder.create({ idempotent: true });
    zooms.forEach((grid, zoom) =>
      grid.forEach((picture, at) => {
        const tile = new File(folder, `${zoom}-${at % 2 ** zoom}-${at >> zoom}.png`);
        tile.write(pictures[picture] ?? "", { encoding: "base64" });
      }),
    );
    finished.create();
  }
  return `${folder.uri.replace(/\/$/, "")}/{z}-{x}-{y}.png`;
}

const coordinate = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

function regionAround(position: Position | null): Region {
  const span = position ? 360 / 2 ** ZOOM.pin : 120;
  return {
    ...coordinate(position ?? { lat: 25, lng: 0 }),
    latitudeDelta: span,
    longitudeDelta: span,
  };
}

export function MapCanvas({ position, onPick }: MapCanvasProps): ReactNode {
  const { colors } = useTheme();
  const map = useRef<MapView>(null);
  const [towns, setTowns] = useState<TownLabel[]>([]);
  const tiles = useQuery({ queryKey: ["mapTiles"], queryFn: unpackTiles, networkMode: "always" });
  const { lat, lng } = position ?? {};

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const center = coordinate({ lat, lng });
    map.current?.animateCamera({ center });
  }, [lat, lng]);

  function label({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    const area = { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta };
    void townsIn(area).then(setTowns);
  }

  if (tiles.error) return <ErrorState error={tiles.error} onRetry={tiles.refetch} />;
  if (!tiles.data) return <LoadingState />;
  return (
    <MapView
      // The first pin brings the view down from the whole world.
      key={position ? "pinned" : "world"}
      ref={map}
      accessibilityLabel="Map"
      style={StyleSheet.absoluteFill}
      initialRegion={regionAround(position)}
      maxZoomLevel={ZOOM.deepest - 2}
      showsScale
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => label(regionAround(position))}
      onRegionChangeComplete={label}
      onPress={({ nativeEvent: { coordinate: tapped } }) =>
        onPick?.({ lat: tapped.latitude, lng: tapped.longitude })
      }
    >
      <UrlTile
        urlTemplate={tiles.data}
        maximumNativeZ={ZOOM.tiles}
        maximumZ={ZOOM.deepest}
        shouldReplaceMapContent
      />
      {towns.map((town) => (
        <Marker key={`${town.lat} ${town.lng}`} coordinate={coordinate(town)} tappable={false}>
          {/* The tiles are light in both themes. */}
          <Text variant="caption" style={{ color: palettes.light.text }}>
            {town.name}
          </Text>
        </Marker>
      ))}
      {position && <Marker coordinate={coordinate(position)} pinColor={colors.accent} />}
    </MapView>
  );
}
