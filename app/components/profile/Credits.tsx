import Constants from "expo-constants";
import { Link } from "expo-router";
import type { ReactNode } from "react";
import { Text } from "@/components/ui/Text";

function Source({ href, children }: { href: `https://${string}`; children: string }): ReactNode {
  return (
    <Link href={href} target="_blank" style={{ textDecorationLine: "underline" }}>
      <Text variant="caption" color="quietText">
        {children}
      </Text>
    </Link>
  );
}

export function Credits(): ReactNode {
  return (
    <Text variant="caption" color="quietText" centered>
      Finds {Constants.expoConfig?.version}
      {"\n"}
      Towns from <Source href="https://www.geonames.org">GeoNames</Source>, under{" "}
      <Source href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</Source>. Maps from{" "}
      <Source href="https://www.naturalearthdata.com">Natural Earth</Source>.
    </Text>
  );
}
