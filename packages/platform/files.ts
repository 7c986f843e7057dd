export type PickedFile = {
  name: string;
  /** Known before reading, so that an oversized file is refused unread. */
  sizeBytes: number;
  read: () => Promise<Uint8Array>;
};

export type SeekableFile = PickedFile & {
  readPart: (offset: number, length: number) => Promise<Uint8Array>;
};

export type SharedFile = { name: string; mimeType: string; content: Uint8Array | string };

export type FilesPort = {
  /** Empty when the pilot cancels. */
  pick: (options?: { multiple?: boolean }) => Promise<SeekableFile[]>;
  /** Opens the share sheet on a phone and downloads the file in a browser. */
  share: (file: SharedFile) => Promise<void>;
  /** For a file too large for memory. It is shared if `fill` resolves to true. */
  shareInParts: (
    file: Omit<SharedFile, "content">,
    fill: (append: (part: Uint8Array) => void) => Promise<boolean>,
  ) => Promise<void>;
};
