import { Zip, ZipDeflate } from "fflate";

import { InputError } from "../errors/inputError";
import { MAX_ZIP_BYTES, MAX_ZIP_ENTRIES } from "./zipReader";

export type ZipWriter = {
  /** Each call gives the next bytes of the archive, so only one entry is ever in memory. */
  add: (name: string, bytes: Uint8Array) => Uint8Array[];
  end: () => Uint8Array[];
};

export function createZipWriter(): ZipWriter {
  const chunks: Uint8Array[] = [];
  let entries = 0;
  let size = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    size += chunk.length;
    chunks.push(chunk);
  });

  function drain(): Uint8Array[] {
    if (size > MAX_ZIP_BYTES || entries > MAX_ZIP_ENTRIES) {
      throw new InputError("archiveTooLarge", "The logbook does not fit into one archive.");
    }
    return chunks.splice(0);
  }

  return {
    add(name, bytes) {
      // Higher levels take several times as long on a phone, for a few per cent.
      const entry = new ZipDeflate(name, { level: 1 });
      zip.add(entry);
      entry.push(bytes, true);
      entries++;
      return drain();
    },
    end() {
      zip.end();
      return drain();
    },
  };
}
