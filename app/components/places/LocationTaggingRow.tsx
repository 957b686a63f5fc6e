import { space } from "@finds/core/look/tokens";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { askForLocation } from "@/platform/location";
import { isTaggingLocation, setLocationTagging } from "./foundLocation";

export function LocationTaggingRow(): ReactNode {
  const { store } = useDevice();
  const tagging = useLocalQuery(["locationTagging"], ["settings"], isTaggingLocation);

  const turn = useMutation({
    async mutationFn(on: boolean) {
      if (on) await askForLocation();
      await setLocationTagging(store, on);
    },
  });

  return (
    <>
      <SwitchRow
        icon="location-outline"
        title="Location tagging"
        detail="Adds where you are when you save a find. Everyone in its group sees it."
        value={tagging.data ?? false}
        onChange={(on) => turn.mutate(on)}
      />
      {turn.error && (
        <View style={{ paddingBottom: space.md }}>
          <ErrorBanner error={turn.error} />
        </View>
      )}
    </>
  );
}
