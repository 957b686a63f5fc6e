import { selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** The light tick that goes with a choice. */
export function tick(): void {
  if (Platform.OS !== "web") void selectionAsync();
}
