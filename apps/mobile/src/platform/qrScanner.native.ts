import type { QrScannerPort } from "@packages/platform/qrScanner";
import { Camera } from "expo-camera";

import { permissionOf } from "./expoPermission";

export const qrScanner: QrScannerPort = {
  open: async () => permissionOf(await Camera.requestCameraPermissionsAsync()),
};
