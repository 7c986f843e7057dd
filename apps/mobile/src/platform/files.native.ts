import type { FilesPort } from "@packages/platform/files";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { safeFileName } from "./safeFileName";

function readPart(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open();
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function createInCache(name: string): File {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  return file;
}

export const files: FilesPort = {
  async pick({ multiple = false } = {}) {
    // Phones know no type for IGC, task or airspace files, so a filter would hide them.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return {
        name,
        sizeBytes: file.size,
        read: () => file.bytes(),
        readPart: async (offset, length) => readPart(file, offset, length),
      };
    });
  },

  async share({ name, mimeType, content }) {
    const file = createInCache(name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async shareInParts({ name, mimeType }, fill) {
    const file = createInCache(name);
    const handle = file.open();
    let complete = false;
    try {
      complete = await fill((part) => handle.writeBytes(part));
    } finally {
      handle.close();
      if (!complete) file.delete();
    }
    if (complete) await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
