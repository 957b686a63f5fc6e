import { Image } from "expo-image";
import { useState } from "react";
import type { ReactNode } from "react";
import { useTheme } from "@/context/theme";
import { cachePolicyFor } from "./cachePolicy";

interface WidePictureProps {
  /** The first that loads is shown, and nothing if none does. */
  sources: (string | null)[];
  label: string;
}

const WIDEST = 2;
const TALLEST = 1;

export function WidePicture({ sources, label }: WidePictureProps): ReactNode {
  const { colors } = useTheme();
  const [broken, setBroken] = useState<string[]>([]);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const uri = sources.find((source) => source && !broken.includes(source));
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      cachePolicy={cachePolicyFor(uri)}
      accessible
      accessibilityLabel={label}
      contentFit="contain"
      onLoad={({ source }) =>
        setAspectRatio(Math.min(WIDEST, Math.max(TALLEST, source.width / source.height || 1)))
      }
      onError={() => setBroken([...broken, uri])}
      style={{ width: "100%", aspectRatio, maxHeight: 420, backgroundColor: colors.sunken }}
    />
  );
}
