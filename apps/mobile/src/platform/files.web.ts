import type { FilesPort } from "@packages/platform/files";

import { safeFileName } from "./safeFileName";

const DOWNLOAD_GRACE_MS = 60_000;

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
            read: async () => new Uint8Array(await file.arrayBuffer()),
          })),
        );
      input.click();
    }),

  async share({ name, mimeType, content }) {
    const part = typeof content === "string" ? content : new Uint8Array(content);
    const href = URL.createObjectURL(new Blob([part], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: safeFileName(name) }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },
};
