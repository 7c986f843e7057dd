import type { SecureStorePort } from "@packages/platform/secureStore";
import * as Keychain from "expo-secure-store";

const KEY = "credentials";
// Live tracking runs with the phone locked in a pocket.
const OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStorePort = {
  read: () => Keychain.getItemAsync(KEY, OPTIONS),
  write: (secret) => Keychain.setItemAsync(KEY, secret, OPTIONS),
  clear: () => Keychain.deleteItemAsync(KEY, OPTIONS),
};
