import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastHost } from "@/components/ui/Toast";
import { FONTS } from "@/components/ui/typography";
import { SessionProvider } from "@/context/session";
import { ThemeProvider, useTheme } from "@/context/theme";
import { createQueryClient } from "@/device/queryCache";

/** What every screen needs, signed in or not. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const [signedOutQueries] = useState(createQueryClient);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <ThemeProvider>
      <QueryClientProvider client={signedOutQueries}>
        <SessionProvider>
          <Backdrop>{(fontsLoaded || fontError) && children}</Backdrop>
        </SessionProvider>
      </QueryClientProvider>
    </ThemeProvider>
  );
}

function Backdrop({ children }: { children: ReactNode }): ReactNode {
  const { colors, scheme } = useTheme();
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...base.colors,
    background: colors.background,
    card: colors.surface,
    border: colors.outline,
  };

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <NavigationTheme value={{ ...base, colors: navigationColors }}>{children}</NavigationTheme>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
