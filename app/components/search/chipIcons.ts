import type { ChipName } from "@finds/core/search/language/labels";
import type { IconName } from "@/components/ui/Icon";

export const CHIP_ICONS: Record<ChipName, IconName> = {
  dates: "calendar-outline",
  foundBy: "person-outline",
  collectionIds: "folder-outline",
  reactions: "happy-outline",
  price: "cash-outline",
  brands: "ribbon-outline",
  domains: "globe-outline",
  locatedNear: "location-outline",
  foundNear: "walk-outline",
  types: "shapes-outline",
  tags: "pricetag-outline",
  groupIds: "people-outline",
};
