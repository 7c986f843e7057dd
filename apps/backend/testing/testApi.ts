import { randomUUID } from "node:crypto";

import { writeIgc } from "@packages/domain/igc/writeIgc";
import { scriptedTrack } from "@packages/domain/testing/scriptedTrack";
import { signInSchema } from "@packages/types/account";

import { startServer } from "../server";
import { createTestServices } from "./testServices";

export const PASSWORD = "thermal hunter 7";

/** Calls a server as the holder of `token`. A body of bytes is sent as it is. */
export function callerOf(url: string, token?: string) {
  return async (method: string, path: string, body?: unknown, headers = {}) => {
    const reply = await fetch(url + path, {
      method,
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = reply.headers.get("Content-Type")?.includes("json");
    const json = isJson ? JSON.parse(bytes.toString()) : undefined;
    return { status: reply.status, headers: reply.headers, bytes, json };
  };
}

export async function registerPilot(url: string, displayName = "Pilot A") {
  const details = { email: `${randomUUID()}@example.org`, password: PASSWORD, displayName };
  const { json } = await callerOf(url)("POST", "/auth/register", details);
  const { token, user } = signInSchema.parse(json);
  return { token, user, call: callerOf(url, token) };
}

/** The whole backend on loopback, with a clock that a test can put forward. */
export async function startTestApi(env: Record<string, string> = {}) {
  const clock = { aheadMs: 0 };
  const services = { ...(await createTestServices(env)), now: () => Date.now() + clock.aheadMs };
  const server = await startServer(services);
  return {
    services,
    clock,
    url: server.url,
    stranger: callerOf(server.url),
    register: (displayName?: string) => registerPilot(server.url, displayName),
    close: () => server.close().then(services.close),
  };
}

export function livePoint(flightId: string, seq: number, fields = {}) {
  const t = new Date(Date.UTC(2025, 5, 1, 10, 0, seq)).toISOString();
  return {
    flightId,
    seq,
    t,
    lat: 46.8 + seq / 1e4,
    lon: 8.2,
    alt: 2450,
    mediaUrl: null,
    ...fields,
  };
}

/** A straight glide at 36 km/h, as the body of an upload. */
export function glideUpload(flownSec: number, fields = {}, practice = false) {
  const fixes = scriptedTrack([
    { sec: 30, kmh: 0 },
    { sec: flownSec, kmh: 36, climbMs: -1 },
    { sec: 45, kmh: 0 },
  ]);
  const igc = writeIgc(fixes, { pilot: "Pilot A", glider: null, kind: "flight", practice });
  const igcBase64 = Buffer.from(igc).toString("base64");
  return { id: randomUUID(), origin: "recorded", igcBase64, ...fields };
}

/** A JPEG's signature, and then counting bytes. */
export function photoBytes(size = 1000): Buffer {
  const bytes = Buffer.alloc(
    size,
    Uint8Array.from({ length: 251 }, (_, index) => index),
  );
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return bytes;
}
