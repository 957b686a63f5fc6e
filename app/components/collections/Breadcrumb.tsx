import { router } from "expo-router";
import { Fragment } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

interface Step {
  id: string;
  name: string;
}

/** `path` runs from the top-level collection to the one that is open. */
export function Breadcrumb({ group, path }: { group: Step; path: Step[] }): ReactNode {
  const groupHref = `/groups/${group.id}`;
  return (
    <View role="navigation" aria-label="Breadcrumb" style={styles.trail}>
      {[group, ...path.slice(0, -1)].map((step) => (
        <Fragment key={step.id}>
          <Touchable
            role="link"
            style={[styles.step, styles.above]}
            onPress={() =>
              step === group
                ? router.dismissTo(groupHref)
                : router.push(`${groupHref}/collections/${step.id}`, { dangerouslySingular: true })
            }
          >
            <Text variant="label" color="accentText" numberOfLines={1}>
              {step.name}
            </Text>
          </Touchable>
          <Icon name="chevron-forward" size={14} color="quietText" />
        </Fragment>
      ))}
      <View style={styles.step}>
        <Text variant="label" numberOfLines={1}>
          {path.at(-1)?.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  step: { maxWidth: "100%", minHeight: 44, alignItems: "center", justifyContent: "center" },
  above: { maxWidth: "42%" },
});
