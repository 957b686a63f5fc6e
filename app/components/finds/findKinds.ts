import type { FindType } from "@finds/core/records/types";
import type { IconName } from "@/components/ui/Icon";

export const FIND_KINDS: Record<FindType, { label: string; icon: IconName }> = {
  link: { label: "Link", icon: "link-outline" },
  product: { label: "Product", icon: "pricetag-outline" },
  place: { label: "Place", icon: "location-outline" },
  contact: { label: "Contact", icon: "person-outline" },
  photo: { label: "Photo", icon: "image-outline" },
  video: { label: "Video", icon: "videocam-outline" },
  audio: { label: "Audio", icon: "mic-outline" },
  document: { label: "Document", icon: "document-text-outline" },
  file: { label: "File", icon: "attach-outline" },
};
