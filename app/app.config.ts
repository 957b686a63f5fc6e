import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Finds",
  slug: "finds",
  scheme: "finds",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  plugins: ["expo-router"],
};

export default config;
