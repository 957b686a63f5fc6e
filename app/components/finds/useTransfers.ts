import { createTransfers } from "@finds/core/device/transfers";
import type { Transfers } from "@finds/core/device/transfers";
import { useDevice } from "@/context/device";
import type { Device } from "@/device/openDevice";
import { openFileShelf } from "@/platform/files";

/** Not a context, since sheets on a phone are drawn outside the screens' providers. */
const byDevice = new WeakMap<Device, Transfers>();

function transfersOf(device: Device): Transfers {
  const { store, api, sync, accountKey } = device;
  const transfers =
    byDevice.get(device) ?? createTransfers(store, api, sync.syncer, openFileShelf(accountKey));
  byDevice.set(device, transfers);
  return transfers;
}

export function useTransfers(): Transfers {
  return transfersOf(useDevice());
}
