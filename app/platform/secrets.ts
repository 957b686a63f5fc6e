import * as SecureStore from "expo-secure-store";

// A refresh can finish after the phone locks, and a backup mustn't copy a session to a new phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key, options);
}

export function writeSecret(key: string, value: string | null): Promise<void> {
  if (value === null) return SecureStore.deleteItemAsync(key, options);
  return SecureStore.setItemAsync(key, value, options);
}
