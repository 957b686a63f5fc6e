import AsyncStorage from "@react-native-async-storage/async-storage";

/** A mailed link starts the app afresh, so these outlive the screen. */
export interface Remembered {
  serverUrl?: string;
  /** Where the person was going when they were asked to sign in. */
  next?: string;
}

const KEY = "signIn";

export async function recall(): Promise<Remembered> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? "{}") as Remembered;
}

export function remember(remembered: Remembered): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(remembered));
}
