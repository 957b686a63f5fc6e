import type { ReactNode } from "react";
import { LocationTaggingRow } from "@/components/places/LocationTaggingRow";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useTheme } from "@/context/theme";

const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function Preferences(): ReactNode {
  const { preference, setPreference } = useTheme();
  return (
    <>
      <SectionHeader icon="options-outline" title="On this device" />
      <Card padding="rows">
        <LocationTaggingRow />
      </Card>
      <SegmentedControl
        label="Theme"
        showLabel
        options={THEMES}
        value={preference}
        onChange={setPreference}
      />
    </>
  );
}
