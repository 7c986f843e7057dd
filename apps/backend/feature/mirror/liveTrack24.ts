import { randomInt } from "node:crypto";

import { bearingDeg, distanceM } from "@packages/domain/geo/sphere";
import { SECOND_MS } from "@packages/domain/time/durations";
import { toUnit } from "@packages/domain/units/units";
import axios from "axios";

export type MirrorAccount = { url: string; user: string; password: string };
export type MirrorPoint = { tMs: number; lat: number; lon: number; alt: number | null };
export type Packet = { sid: number; pid: number };
export type LiveTrack24 = ReturnType<typeof createLiveTrack24>;

type Query = Record<string, string | number>;

const TIMEOUT_MS = 10_000;
export const MAX_REPLY_BYTES = 4096;
/** SkyLines' refusals: a bad value, an unknown key or session, and no account. */
const REFUSALS = [400, 404, 501];

function motion(point: MirrorPoint, previous: MirrorPoint | undefined): Query {
  if (!previous || previous.tMs >= point.tMs) return {};
  const speedMs = (distanceM(previous, point) / (point.tMs - previous.tMs)) * SECOND_MS;
  return {
    sog: Math.round(toUnit(speedMs, "kmh")),
    cog: Math.round(bearingDeg(previous, point)) % 360,
  };
}

/**
 * The session protocol, version 1. A call resolves to false or null when the service refuses it,
 * and throws when it is worth repeating. Addresses hold the password, so its errors are never logged.
 */
export function createLiveTrack24({ url, user, password }: MirrorAccount, stopped: AbortSignal) {
  async function call(script: string, query: Query): Promise<string | null> {
    const address = new URL(script, url.endsWith("/") ? url : `${url}/`);
    for (const [name, value] of Object.entries(query)) address.searchParams.set(name, `${value}`);
    const reply = await axios.get<string>(address.href, {
      responseType: "text",
      timeout: TIMEOUT_MS,
      signal: stopped,
      maxRedirects: 0,
      maxContentLength: MAX_REPLY_BYTES,
      validateStatus: null,
    });
    if (REFUSALS.includes(reply.status)) return null;
    if (reply.status !== 200) throw new Error(`The mirror answered ${reply.status}.`);
    return reply.data.trim();
  }

  async function track(query: Query): Promise<boolean> {
    const text = await call("track.php", query);
    if (text === null || text.startsWith("NOK")) return false;
    if (text.startsWith("OK")) return true;
    throw new Error("The mirror answered neither OK nor NOK.");
  }

  return {
    /** A new session id, which carries the account's number. */
    async login(): Promise<number | null> {
      const text = (await call("client.php", { op: "login", user, pass: password })) ?? "0";
      if (!/^\d+$/.test(text)) throw new Error("The mirror answered with no user id.");
      const userId = Number(text);
      return userId === 0
        ? null
        : (0x80000000 | (randomInt(128) << 24) | (userId & 0xffffff)) >>> 0;
    },

    start: (packet: Packet, pilot: string) =>
      track({
        leolive: 2,
        ...packet,
        client: "Glider",
        v: "1.0",
        user,
        pass: password,
        phone: "Server",
        gps: "Internal GPS",
        trk1: 1,
        vtype: 1,
        vname: pilot,
      }),

    point: (packet: Packet, point: MirrorPoint, previous: MirrorPoint | undefined) =>
      track({
        leolive: 4,
        ...packet,
        lat: point.lat.toFixed(5),
        lon: point.lon.toFixed(5),
        ...(point.alt !== null && { alt: Math.round(point.alt) }),
        ...motion(point, previous),
        tm: Math.floor(point.tMs / SECOND_MS),
      }),

    end: (packet: Packet) => track({ leolive: 3, ...packet, prid: 0 }),
  };
}
