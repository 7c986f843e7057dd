import type { MediaFilesPort } from "@packages/platform/mediaFiles";
import { File, Paths } from "expo-file-system";

// Not in the cache, which the system may empty before the network returns.
const fileOf = (id: string) => new File(Paths.document, `media-${id}`);

export const mediaFiles: MediaFilesPort = {
  async keep(id, uri) {
    await new File(uri).move(fileOf(id));
    return fileOf(id).size;
  },

  async send(id, url, headers) {
    const file = fileOf(id);
    return file.exists ? file.upload(url, { httpMethod: "PUT", headers }) : null;
  },

  async discard(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
