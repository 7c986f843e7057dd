import type { QrScannerPort } from "@packages/platform/qrScanner";
import { Camera } from "expo-camera";

export const qrScanner: QrScannerPort = {
  async open() {
    const { prepareZXingModule } = await import("barcode-detector");
    // Left alone, the decoder fetches its WebAssembly from a CDN.
    prepareZXingModule({ overrides: { locateFile: (name: string) => `/vendor/${name}` } });
    return (await Camera.requestCameraPermissionsAsync()).granted ? "granted" : "denied";
  },
};
