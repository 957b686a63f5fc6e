import { readThumbnail } from "@finds/core/device/reads/finds";
import { radius } from "@finds/core/look/tokens";
import type { Find } from "@finds/core/records/types";
import { Image } from "expo-image";
import { memo, useState } from "react";
import type { ReactNode } from "react";
import { cachePolicyFor } from "@/components/media/cachePolicy";
import { IconTile } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { FIND_KINDS } from "./findKinds";

interface PictureProps {
  type: Find["type"];
  uri: string | null | undefined;
  size: number;
}

/** Falls back to the type's icon, also when the picture can't be loaded. */
export const Picture = memo(function Picture({ type, uri, size }: PictureProps): ReactNode {
  const { colors } = useTheme();
  const [brokenUri, setBrokenUri] = useState<string>();
  if (!uri || uri === brokenUri) return <IconTile name={FIND_KINDS[type].icon} size={size} />;
  return (
    <Image
      source={{ uri }}
      cachePolicy={cachePolicyFor(uri)}
      recyclingKey={uri}
      accessibilityLabel=""
      aria-hidden
      onError={() => setBrokenUri(uri)}
      style={{
        width: size,
        height: size,
        borderRadius: radius.tile,
        backgroundColor: colors.sunken,
      }}
    />
  );
});

function Thumbnail({ fileId, uri, ...rest }: PictureProps & { fileId: string }): ReactNode {
  const { data } = useLocalQuery(["thumbnail", fileId], ["files"], (store) =>
    readThumbnail(store, fileId),
  );
  return <Picture uri={data ?? uri} {...rest} />;
}

export function FindPicture({ find, size }: { find: Find; size: number }): ReactNode {
  const picture = { type: find.type, uri: find.imageUrl, size };
  return find.fileId ? <Thumbnail fileId={find.fileId} {...picture} /> : <Picture {...picture} />;
}
