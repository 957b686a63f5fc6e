import type { Position } from "@finds/core/records/types";
import { lazy, Suspense } from "react";
import type { ReactNode } from "react";
import { LoadingState } from "@/components/ui/States";
import { useTheme } from "@/context/theme";
import { MAP_HEIGHT, townsIn, ZOOM } from "./mapSettings";
import type { MapCanvasProps } from "./mapSettings";

const LeafletMap = lazy(() => import("./LeafletMap"));

/** For the web, and for Android, where react-native-maps needs a Google key. */
export function MapCanvas({ position, onPick }: MapCanvasProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <Suspense fallback={<LoadingState />}>
      <LeafletMap
        position={position}
        height={MAP_HEIGHT}
        zoom={ZOOM}
        isDark={scheme === "dark"}
        townsIn={townsIn}
        onPick={onPick && (async (picked: Position) => onPick(picked))}
        dom={{ scrollEnabled: false, nestedScrollEnabled: true }}
      />
    </Suspense>
  );
}
