import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";

const TIPS = {
  "under €900 last week": "Plain words are offered as filters",
  "by:ana  in:shortlist  👍>=2": "Who found it, where it is filed, how many liked it",
  "brand:acme  site:ikea.com  #gift": "A brand, a site or a tag",
  "price:30..50eur  after:2026-05-01": "A price range or a date",
  "near:Lisbon~5km  found-near:Porto": "Where it is, or where it was saved",
  '"tram 28"  -leather  -brand:acme': "An exact phrase, and things to leave out",
};

export function TipsSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet
      open
      title="Type to filter"
      onClose={onClose}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      {Object.entries(TIPS).map(([example, meaning]) => (
        <View key={example}>
          <Text variant="strong" color="accentText">
            {example}
          </Text>
          <Text variant="caption" color="quietText">
            {meaning}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}
