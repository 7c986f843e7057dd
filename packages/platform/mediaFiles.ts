/** Photos and clips that wait for the network. They outlive a restart, and never pass through SQLite. */
export type MediaFilesPort = {
  /** Takes over what the camera left at `uri`. Resolves to its size in bytes. */
  keep: (id: string, uri: string) => Promise<number>;
  /** PUTs the file. Null when the file is gone; rejects when no reply comes. */
  send: (
    id: string,
    url: string,
    headers: Record<string, string>,
  ) => Promise<{ status: number; body: string } | null>;
  discard: (id: string) => Promise<void>;
};
