import { MAX_CLIP_SEC } from "@packages/types/live";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

export type CaptureKind = "photo" | "clip";

const LONGEST_SIDE_PX = 2048;

/** Small enough for a weak link, and without the camera's tags, which can name the true place. */
async function redrawn({ uri, width, height }: ImagePickerAsset): Promise<{ uri: string }> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE_PX) {
    context.resize(width > height ? { width: LONGEST_SIDE_PX } : { height: LONGEST_SIDE_PX });
  }
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 }).finally(() => image.release());
}

/** Opens the system's camera, or a file picker in a desktop browser. */
export async function capture(
  kind: CaptureKind,
): Promise<{ uri: string } | "cancelled" | "denied"> {
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  const { assets } = await launchCameraAsync({
    mediaTypes: kind === "photo" ? "images" : "videos",
    videoMaxDuration: MAX_CLIP_SEC,
  });
  const [taken] = assets ?? [];
  if (!taken) return "cancelled";
  return kind === "photo" ? redrawn(taken) : taken;
}
