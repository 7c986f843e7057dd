import type { PickedFile } from "@packages/platform/files";

/** Nothing opens a web page with a file. */
export function openedFile(_address: string): PickedFile | null {
  return null;
}
