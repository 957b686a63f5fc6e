import { space } from "@finds/core/look/tokens";
import type { Position } from "@finds/core/records/types";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { LoadingState } from "@/components/ui/States";
import { useTheme } from "@/context/theme";
import { MAP_HEIGHT, townsIn, ZOOM } from "./mapSettings";
import type { MapCanvasProps } from "./mapSettings";

/** For the web, and for Android, where react-native-maps needs a Google key. */
export function MapCanvas({ position, onPick }: MapCanvasProps): ReactNode {
  const { scheme } = useTheme();
  // A browser fetches the map when it is first shown, and may be offline by then.
  const {
    data: LeafletMap,
    error,
    refetch,
  } = useQuery({
    queryKey: ["leafletMap"],
    queryFn: async () => (await import("./LeafletMap")).default,
    staleTime: Infinity,
  });
  if (error) {
    return (
      <View style={{ flex: 1, justifyContent: "center", padding: space.lg }}>
        <Banner
          tone="neutral"
          icon="map-outline"
          message="The map hasn't reached this device yet."
          action={{ label: "Try again", onPress: refetch }}
        />
      </View>
    );
  }
  if (!LeafletMap) return <LoadingState />;
  return (
    <LeafletMap
      position={position}
      height={MAP_HEIGHT}
      zoom={ZOOM}
      isDark={scheme === "dark"}
      townsIn={townsIn}
      onPick={onPick && (async (picked: Position) => onPick(picked))}
      dom={{ scrollEnabled: false, nestedScrollEnabled: true }}
    />
  );
}
