import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";

import { InputError } from "@packages/domain/errors/inputError";
import { readIgc } from "@packages/domain/igc/readIgc";
import { runToEnd } from "@packages/domain/time/slices";
import { trackRecording } from "@packages/domain/tracker/summary";
import { scoreRecording } from "@packages/domain/xc/scoreRecording";
import { uploadSchema } from "@packages/types/flight";

export type ReadUpload = Awaited<ReturnType<typeof rowsOf>>;

/** A hundred tasks of the greatest length. Parsed, a value takes a hundred times its bytes. */
export const MAX_UPLOAD_VALUES = 60_000;

/** Every JSON value but the first follows one of these marks, and Base64 holds none. */
function hasTooManyValues(text: string): boolean {
  const mark = /[,[{]/g;
  for (let count = 0; mark.test(text); ) if (++count > MAX_UPLOAD_VALUES) return true;
  return false;
}

function parseBody(body: ArrayBuffer) {
  const text = new TextDecoder().decode(body);
  if (hasTooManyValues(text)) {
    throw new InputError("badUpload", `The body holds over ${MAX_UPLOAD_VALUES} values.`);
  }
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new InputError("badUpload", "The body is not JSON.");
  }
  const { data, error } = uploadSchema.safeParse(json);
  if (data) return data;
  const [issue] = error.issues;
  throw new InputError("badUpload", `${issue?.path.join(".") || "json"}: ${issue?.message}`);
}

async function rowsOf({ igcBase64, inputs, ...details }: ReturnType<typeof parseBody>) {
  const igc = Buffer.from(igcBase64, "base64");
  const { fixes, kind, practice } = await readIgc(igc);
  if (practice) throw new InputError("practice", "A practice flight cannot be uploaded.");

  const samples = inputs.length > 0 ? [...fixes, ...inputs].sort((a, b) => a.t - b.t) : fixes;
  const tracked = trackRecording(samples, kind);
  const { span, stats } = tracked.summary;
  if (!span) throw new InputError("noFixes", "The IGC file has no usable fixes.");
  const xc = runToEnd(scoreRecording(tracked));

  return {
    flight: {
      ...details,
      kind,
      startedAt: new Date(span.startT),
      endedAt: new Date(span.endT),
      stats,
      xcKind: xc?.kind ?? null,
      xcDistanceKm: xc?.distanceKm ?? null,
      xcPoints: xc?.points ?? null,
      igcSha256: createHash("sha256").update(igc).digest("hex"),
    },
    file: { igcGzip: new Uint8Array(gzipSync(igc)), inputs },
  };
}

/** Everything slow about an upload, from its raw body to the rows to store. */
async function readUpload(body: ArrayBuffer) {
  const upload = parseBody(body);
  const { origin, taskId } = upload;
  return rowsOf(upload).catch((error: unknown) => {
    const hasNoFixes = error instanceof InputError && error.code === "noFixes";
    if (hasNoFixes && origin === "recorded" && taskId) return { refusal: error.message, taskId };
    throw error;
  });
}

export const flightJobs = { readUpload };
