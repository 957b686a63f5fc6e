import { useState } from "react";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useSession } from "@/context/session";
import { useSyncStatus } from "@/hooks/useSyncStatus";

const GOODBYE_TIMEOUT_MS = 4000;

function signOutWarning(unsent: number): string {
  if (unsent === 0) return "Your groups go from this device, and come back when you sign in again.";
  const changes = unsent === 1 ? "1 change hasn't" : `${unsent} changes haven't`;
  return `${changes} reached the server yet, and will be lost if you sign out now.`;
}

export function AccountExits(): ReactNode {
  const device = useDevice();
  const session = useSession();
  const unsent = useSyncStatus().unsent;
  const [sheet, setSheet] = useState<"signOut" | "delete">();
  const close = (): void => setSheet(undefined);

  async function signOut(): Promise<void> {
    const goodbye = { method: "DELETE", timeoutMs: GOODBYE_TIMEOUT_MS } as const;
    // Signing out works offline too. The session then lapses on the server unused.
    await device.api.call(`/devices/${device.deviceId}`, goodbye).catch(() => {});
    await session.signOut(device).catch(showError);
  }

  async function deleteAccount(): Promise<void> {
    await device.api.call("/account", { method: "DELETE" });
    await session.signOut(device).catch(showError);
  }

  return (
    <Card padding="rows">
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setSheet("signOut")} />
      <ListRow
        icon="trash-outline"
        title="Delete account"
        danger
        onPress={() => setSheet("delete")}
      />
      <ConfirmSheet
        open={sheet === "signOut"}
        onClose={close}
        title="Sign out?"
        message={signOutWarning(unsent)}
        confirmLabel={unsent > 0 ? "Sign out anyway" : "Sign out"}
        onConfirm={signOut}
      />
      <ConfirmSheet
        open={sheet === "delete"}
        onClose={close}
        title="Delete your account?"
        message="Groups that you own are deleted for everyone. In other groups your finds and messages stay, without the places where you found them. This can't be undone."
        confirmLabel="Delete my account"
        onConfirm={deleteAccount}
      />
    </Card>
  );
}
