import type { FilesPort } from "@packages/platform/files";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { safeFileName } from "./safeFileName";

export const files: FilesPort = {
  async pick({ multiple = false } = {}) {
    // Phones know no type for IGC, task or airspace files, so a filter would hide them.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, sizeBytes: file.size, read: () => file.bytes() };
    });
  },

  async share({ name, mimeType, content }) {
    const file = new File(Paths.cache, safeFileName(name));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
