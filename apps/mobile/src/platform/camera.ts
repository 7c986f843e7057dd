import { MAX_CLIP_SEC } from "@packages/types/live";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";

export type CaptureKind = "photo" | "clip";

/** Opens the system's camera, or a file picker in a desktop browser. */
export async function capture(
  kind: CaptureKind,
): Promise<{ uri: string } | "cancelled" | "denied"> {
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  const { assets } = await launchCameraAsync({
    mediaTypes: kind === "photo" ? "images" : "videos",
    quality: 0.5,
    videoMaxDuration: MAX_CLIP_SEC,
  });
  return assets?.[0] ?? "cancelled";
}
