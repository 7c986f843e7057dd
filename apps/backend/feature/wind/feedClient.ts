import { MIMEType } from "node:util";

import { DAY_MS, HOUR_MS, SECOND_MS } from "@packages/domain/time/durations";

import { FeedError } from "./feedError";

const TIMEOUT_MS = 45 * SECOND_MS;
/** Each over five times the largest known reply of its kind, counted after decompression. */
export const MAX_REPLY_BYTES = 5_000_000;
export const MAX_HISTORY_BYTES = 20_000_000;

type Settings = {
  /** Replaces the scheme and host of every request. */
  origin?: string;
  stopped: AbortSignal;
  now: () => number;
  timeoutMs?: number;
};

type Reading<T> = {
  parse: (text: string) => T;
  /** For a file whose encoding is documented; otherwise the reply's header decides. */
  charset?: string;
  headers?: Record<string, string>;
  maxBytes?: number;
};

export type FeedClient = ReturnType<typeof createFeedClient>;

/** A refusal by its status. AEMET names no time in a 429, and has kept one up for an hour. */
export function refusal(status: number, headers = new Headers()): FeedError {
  if (status !== 429) return new FeedError(`The provider answered ${status}.`, { status });
  const askedMs = Number(headers.get("retry-after") ?? headers.get("ratelimit-reset")) * SECOND_MS;
  const holdMs = askedMs > 0 ? Math.min(askedMs, DAY_MS) : HOUR_MS;
  return new FeedError("The provider answered 429: too many requests.", { status, holdMs });
}

async function readCapped(response: Response, maxBytes = MAX_REPLY_BYTES): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw new FeedError(`The reply is over ${maxBytes} bytes.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function decode<T>(body: Buffer, headers: Headers, { parse, charset }: Reading<T>): T {
  try {
    const declared = new MIMEType(headers.get("content-type") ?? "text/plain").params.get(
      "charset",
    );
    return parse(new TextDecoder(charset ?? declared ?? "utf-8").decode(body));
  } catch (error) {
    throw error instanceof FeedError ? error : new FeedError("The reply is garbled.");
  }
}

export function createFeedClient({ origin, stopped, now, timeoutMs = TIMEOUT_MS }: Settings) {
  async function download(address: string, headers?: Record<string, string>, maxBytes?: number) {
    const { pathname, search } = new URL(address);
    const timeout = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(origin ? origin + pathname + search : address, {
        headers: { "User-Agent": "glider-flight-tracking", ...headers },
        // A redirect would carry the key, and this server, to a host that nobody chose.
        redirect: "manual",
        signal: AbortSignal.any([stopped, timeout]),
      });
      return { response, body: await readCapped(response, maxBytes) };
    } catch (error) {
      if (error instanceof FeedError) throw error;
      throw new FeedError(
        timeout.aborted ? "The provider did not answer in time." : "The connection failed.",
      );
    }
  }

  async function read<T>(address: string, reading: Reading<T>): Promise<T> {
    const { response, body } = await download(address, reading.headers, reading.maxBytes);
    if (!response.ok) throw refusal(response.status, response.headers);
    return decode(body, response.headers, reading);
  }

  /** Reads a file again and again, downloading it only when it has changed. */
  function conditional<T>(reading: Reading<T>): (address: string) => Promise<T> {
    let last: { address: string; validators: Record<string, string>; value: T } | undefined;
    return async (address) => {
      const known = last?.address === address ? last : undefined;
      const { response, body } = await download(address, known?.validators, reading.maxBytes);
      if (known && response.status === 304) return known.value;
      if (!response.ok) throw refusal(response.status, response.headers);
      const etag = response.headers.get("etag");
      const modified = response.headers.get("last-modified");
      const validators = {
        ...(etag && { "If-None-Match": etag }),
        ...(modified && { "If-Modified-Since": modified }),
      };
      last = { address, validators, value: decode(body, response.headers, reading) };
      return last.value;
    };
  }

  /** A station list: read once a day, and kept in use while it cannot be read again. */
  function daily<T>(address: string, reading: Reading<T>) {
    const readIfChanged = conditional(reading);
    let value: T | undefined;
    let expiresAt = 0;
    return {
      expire: () => {
        expiresAt = 0;
      },
      get: async (): Promise<T> => {
        if (value !== undefined && now() < expiresAt) return value;
        try {
          value = await readIfChanged(address);
          expiresAt = now() + DAY_MS;
        } catch (error) {
          if (value === undefined || (error instanceof FeedError && error.holdMs)) throw error;
        }
        return value;
      },
    };
  }

  return { read, conditional, daily };
}
