import type { DeviceStore } from "../device/store";
import { reviseFind } from "../finds/save";

/** As the move sheet does it. Null stands for Unsorted. */
export function moveFind(
  store: DeviceStore,
  findId: string,
  from: string | null,
  to: string | null,
): Promise<void> {
  return reviseFind(store, findId, {
    changes: {},
    filedBefore: from ? [from] : [],
    filedNow: to ? [to] : [],
  });
}
