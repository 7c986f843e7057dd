import type { Cell } from "@packages/domain/map/cell";
import type { MapStyle, TileProvider } from "@packages/domain/map/styles";

/** The app's own files, in one folder for each pack. */
export type PackFilesPort = {
  read: (packId: string, file: string) => Promise<Uint8Array | null>;
  /** A file is whole or absent, even if the app is closed meanwhile. */
  write: (packId: string, file: string, bytes: Uint8Array) => Promise<void>;
  /** Deletes every other pack. */
  keepOnly: (packIds: string[]) => Promise<void>;
};

export type PackDownload = {
  /** A download with the id of an unfinished one keeps what that has stored. */
  id: string;
  cell: Cell;
  provider: TileProvider;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
};

export type DownloadedPack = { id: string; bytes: number };

/** Tiles that the map draws without a network. */
export type MapPacksPort = {
  /** Resolves only once every tile is stored. */
  download: (style: MapStyle, styleUrl: string, job: PackDownload) => Promise<DownloadedPack>;
  /** Deletes every other pack that is not among the app's own files. */
  keepOnly: (packIds: string[]) => Promise<void>;
};
