import { checkIgcSize } from "@packages/domain/igc/readIgc";
import type { PickedFile } from "@packages/platform/files";

/** Refuses an oversized file without reading it. */
export async function pickedIgcBytes(file: PickedFile): Promise<Uint8Array> {
  checkIgcSize(file.sizeBytes);
  return file.read();
}
