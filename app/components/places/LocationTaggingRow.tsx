import type { ReactNode } from "react";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { askForLocation } from "@/platform/location";
import { isTaggingLocation, setLocationTagging } from "./foundLocation";

export function LocationTaggingRow(): ReactNode {
  const { store } = useDevice();
  const tagging = useLocalQuery(["locationTagging"], ["settings"], isTaggingLocation);

  async function turn(on: boolean): Promise<void> {
    if (on) await askForLocation();
    await setLocationTagging(store, on);
  }

  return (
    <SwitchRow
      icon="location-outline"
      title="Location tagging"
      detail="Adds where you are when you save a find. Everyone in its group sees it."
      value={tagging.data ?? false}
      onChange={(on) => void turn(on).catch(showError)}
    />
  );
}
