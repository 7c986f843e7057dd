import type { Permission } from "./permission";

export type QrScannerPort = {
  /** Readies the decoder and asks for the camera. The picture itself is expo-camera's view. */
  open: () => Promise<Permission>;
};
