import type { ReactNode } from "react";
import { AccountCard } from "@/components/profile/AccountCard";
import { AccountExits } from "@/components/profile/AccountExits";
import { Credits } from "@/components/profile/Credits";
import { DeviceList } from "@/components/profile/DeviceList";
import { Preferences } from "@/components/profile/Preferences";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

export default function ProfileRoute(): ReactNode {
  return (
    <Screen
      variant="tab"
      title="Profile"
      band={<Text color="quietText">Your account and its devices</Text>}
      scroll
    >
      <AccountCard />
      <DeviceList />
      <Preferences />
      <AccountExits />
      <Credits />
    </Screen>
  );
}
