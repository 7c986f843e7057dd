import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { expect, it } from "vitest";

import { InputError } from "../errors/inputError";
import { sourceOf } from "../testing/byteSource";
import { listZip } from "./zipReader";
import { createZipWriter } from "./zipWriter";

function written(contents) {
  const parts = [];
  const zip = createZipWriter((part) => parts.push(part));
  for (const [at, bytes] of contents.entries()) zip.add(`é/${at}`, bytes);
  zip.end();
  return new Uint8Array(Buffer.concat(parts));
}

async function unpacked(archive, maxBytes = 1e6) {
  const entries = await listZip(sourceOf(archive));
  return Promise.all(entries.map((entry) => entry.read(maxBytes)));
}

it("reads back what it wrote, as does another reader", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.uint8Array({ maxLength: 300 })), async (contents) => {
      const archive = written(contents);
      expect(await unpacked(archive)).toEqual(contents);
      expect(Object.values(unzipSync(archive))).toEqual(contents);
    }),
  );
});

it("gives the right bytes or an InputError, whatever is done to an archive", async () => {
  const content = new TextEncoder().encode("B1200004630000N00754000EA0145701502\n".repeat(30));
  const clean = written([content]);
  const damage = fc.array(fc.tuple(fc.nat(clean.length - 1), fc.nat(255)), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(damage, fc.constantFrom(0, 0, 0, 9, 90), async (changes, cut) => {
      const archive = clean.slice(0, clean.length - cut);
      for (const [at, byte] of changes) archive[at] = byte;
      const result = await unpacked(archive).catch((error) => error);
      if (!(result instanceof InputError))
        for (const bytes of result) expect(bytes).toEqual(content);
    }),
    { numRuns: 400 },
  );
});

it("gives entries or an InputError for any bytes before an end record", async () => {
  const endRecord = fc.uint8Array({ minLength: 18, maxLength: 18, max: 2 });
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ size: "medium" }), endRecord, async (body, end) => {
      const result = await unpacked(Uint8Array.of(...body, 80, 75, 5, 6, ...end)).catch(
        (error) => error,
      );
      if (!(result instanceof InputError)) expect(result).toEqual([]);
    }),
  );
});

function bombDeclaring(bytes) {
  const archive = zipSync({ bomb: new Uint8Array(2_000_000) });
  const view = new DataView(archive.buffer);
  view.setUint32(view.getUint32(archive.length - 6, true) + 24, bytes, true);
  return archive;
}

it.each([
  ["more than any track shrinks to", 3e9, "archiveTooLarge"],
  ["more than an entry may hold", 2e6, "archiveTooLarge"],
  ["less than it holds", 100, "archiveDamaged"],
])("refuses an archive that declares %s", async (_, bytes, code) => {
  await expect(unpacked(bombDeclaring(bytes))).rejects.toMatchObject({ code });
});
