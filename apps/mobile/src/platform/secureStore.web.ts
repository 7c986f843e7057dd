import type { SecureStorePort } from "@packages/platform/secureStore";

const KEY = "glider.credentials";

export const secureStore: SecureStorePort = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
