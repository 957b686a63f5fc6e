"use dom";

// On Android Expo runs this file in a web view, so it takes only plain values and async functions.
import "leaflet/dist/leaflet.css";
import "./leafletMap.css";
import { palettes } from "@finds/core/look/tokens";
import type { MapArea, TownLabel } from "@finds/core/places/townLabels";
import type { Position } from "@finds/core/records/types";
import type { DOMProps } from "expo/dom";
import * as Leaflet from "leaflet";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { ReactNode } from "react";
import tiles from "@/assets/map/tiles.generated.json";

interface LeafletMapProps {
  position: Position | null;
  height: number;
  zoom: Record<"world" | "tiles" | "pin" | "deepest", number>;
  isDark: boolean;
  townsIn: (area: MapArea) => Promise<TownLabel[]>;
  onPick?: (position: Position) => Promise<void>;
  dom?: DOMProps;
}

class BundledTiles extends Leaflet.TileLayer {
  override getTileUrl({ x, y, z }: Leaflet.Coords): string {
    return `data:image/png;base64,${tiles.pictures[tiles.zooms[z]?.[y * 2 ** z + x] ?? 0]}`;
  }
}

function townMarker({ name, lat, lng }: TownLabel): Leaflet.Marker {
  const html = Object.assign(document.createElement("span"), { textContent: name });
  const icon = Leaflet.divIcon({ html, className: "town", iconSize: [6, 6] });
  return Leaflet.marker([lat, lng], { icon, interactive: false, keyboard: false });
}

export default function LeafletMap(props: LeafletMapProps): ReactNode {
  const { position, height, isDark } = props;
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!element.current) return undefined;
    const { zoom } = latest();
    const limits = { minZoom: zoom.world, maxZoom: zoom.deepest };
    const created = Leaflet.map(element.current, {
      ...limits,
      attributionControl: false,
      scrollWheelZoom: false,
    });
    const towns = Leaflet.layerGroup().addTo(created);
    new BundledTiles("", { maxNativeZoom: zoom.tiles }).addTo(created);
    Leaflet.control.scale({ imperial: false }).addTo(created);
    created.on("click", ({ latlng }) => {
      const { lat, lng } = latlng.wrap();
      void latest().onPick?.({ lat, lng });
    });
    async function labelTowns(): Promise<void> {
      const bounds = created.getBounds();
      const { lat, lng } = bounds.getCenter();
      const spans = {
        latSpan: bounds.getNorth() - bounds.getSouth(),
        lngSpan: bounds.getEast() - bounds.getWest(),
      };
      const labels = await latest().townsIn({ lat, lng, ...spans });
      towns.clearLayers();
      for (const label of labels) towns.addLayer(townMarker(label));
    }
    created.on("moveend", labelTowns);
    setMap(created.setView([25, 0], zoom.world));
    // After a resize, Leaflet reports the move late, even on a map that has been removed.
    return () => void created.off("moveend", labelTowns).remove();
  }, []);

  const { lat, lng } = position ?? {};
  useEffect(() => {
    if (!map || lat === undefined || lng === undefined) return undefined;
    const { accent, onAccent } = palettes.light;
    const pin = Leaflet.circleMarker([lat, lng], {
      pane: "tooltipPane",
      radius: 9,
      color: onAccent,
      weight: 2,
      fillColor: accent,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    map.setView([lat, lng], Math.max(map.getZoom(), latest().zoom.pin), { animate: false });
    return () => void pin.remove();
  }, [map, lat, lng]);

  return (
    <div className={isDark ? "map dark" : "map"} role="group" aria-label="Map">
      <div ref={element} style={{ height }} />
    </div>
  );
}
