import type { FilesPort } from "@packages/platform/files";

import { safeFileName } from "./safeFileName";

const DOWNLOAD_GRACE_MS = 60_000;

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

function download(name: string, type: string, parts: BlobPart[]): void {
  const href = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement("a"), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export const files: FilesPort = {
  pick: ({ multiple = false } = {}) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file", multiple });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...(input.files ?? [])].map((file) => ({
            name: file.name,
            sizeBytes: file.size,
            read: () => bytesOf(file),
            readPart: (offset, length) => bytesOf(file.slice(offset, offset + length)),
          })),
        );
      input.click();
    }),

  async share({ name, mimeType, content }) {
    download(name, mimeType, [typeof content === "string" ? content : new Uint8Array(content)]);
  },

  async shareInParts({ name, mimeType }, fill) {
    // The browser can move blobs to disk, which it cannot do with arrays.
    const parts: Blob[] = [];
    const complete = await fill((part) => parts.push(new Blob([new Uint8Array(part)])));
    if (complete) download(name, mimeType, parts);
  },
};
