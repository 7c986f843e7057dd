import type { PickedFile } from "@packages/platform/files";
import { File } from "expo-file-system";

/** The file behind an address with which another app opened this one; null for any other text. */
export function openedFile(address: string): PickedFile | null {
  if (!/^(content|file):\/\//.test(address)) return null;
  const file = new File(address);
  return { name: file.name, sizeBytes: file.size, read: () => file.bytes() };
}
