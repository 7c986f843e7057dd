/** One secret. `read` gives null only when there is none, and rejects when it cannot tell. */
export type SecureStorePort = {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  clear: () => Promise<void>;
};
