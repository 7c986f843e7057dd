import { deflateSync, Zip, ZipPassThrough } from "fflate";

import { InputError } from "../errors/inputError";
import { MAX_ZIP_BYTES, MAX_ZIP_ENTRIES } from "./zipReader";

const DEFLATED = 8;

/** The zip keeps every entry for its directory, and a ZipDeflate would keep its buffers too. */
class PackedEntry extends ZipPassThrough {
  override compression = DEFLATED;

  protected override process(bytes: Uint8Array): void {
    // The quickest level, since a phone packs in JavaScript.
    this.ondata(null, deflateSync(bytes, { level: 1 }), true);
  }
}

/** Passes the zip to `append` piece by piece, so that only one entry is ever in memory. */
export function createZipWriter(append: (part: Uint8Array) => void) {
  const parts: Uint8Array[] = [];
  let entries = 0;
  let size = 0;
  const zip = new Zip((error, part) => {
    if (error) throw error;
    size += part.length;
    parts.push(part);
  });

  function flush(): void {
    if (size > MAX_ZIP_BYTES || entries > MAX_ZIP_ENTRIES) {
      throw new InputError("archiveTooLarge", "The logbook does not fit into one archive.");
    }
    for (const part of parts.splice(0)) append(part);
  }

  return {
    add(name: string, bytes: Uint8Array): void {
      const entry = new PackedEntry(name);
      zip.add(entry);
      entry.push(bytes, true);
      entries++;
      flush();
    },
    end(): void {
      zip.end();
      flush();
    },
  };
}
