import { palettes } from "@finds/core/look/tokens";
import type { Palette } from "@finds/core/look/tokens";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, use, useEffect, useMemo, useState } from "react";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Theme {
  colors: Palette;
  scheme: "light" | "dark";
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const STORAGE_KEY = "theme";

const ThemeContext = createContext<Theme>({
  colors: palettes.light,
  scheme: "light",
  preference: "system",
  setPreference: () => {},
});

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const [preference, setPreference] = useState<ThemePreference>();

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY)
      .catch(() => null)
      .then((stored) => setPreference(THEME_PREFERENCES.find((it) => it === stored) ?? "system"));
  }, []);

  const theme = useMemo((): Theme | undefined => {
    if (!preference) return undefined;
    const scheme = preference === "system" ? system : preference;
    return {
      colors: palettes[scheme],
      scheme,
      preference,
      setPreference: (chosen) => {
        setPreference(chosen);
        void AsyncStorage.setItem(STORAGE_KEY, chosen);
      },
    };
  }, [preference, system]);

  return theme && <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
