import type { PackFilesPort } from "@packages/platform/packs";
import { Directory, File, Paths } from "expo-file-system";

// Not the cache folder, which the system may empty while the pilot is offline.
const root = () => new Directory(Paths.document, "packs");

export const packFiles: PackFilesPort = {
  async read(packId, name) {
    const file = new File(root(), packId, name);
    return file.exists ? file.bytes() : null;
  },

  async write(packId, name, bytes) {
    const draft = new File(root(), packId, `${name}.part`);
    draft.create({ intermediates: true, overwrite: true });
    draft.write(bytes);
    await draft.move(new File(root(), packId, name), { overwrite: true });
  },

  async keepOnly(packIds) {
    if (!root().exists) return;
    for (const folder of root().list()) if (!packIds.includes(folder.name)) folder.delete();
  },
};
