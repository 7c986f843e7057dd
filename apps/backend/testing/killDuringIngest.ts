import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { liveViewSchema } from "@packages/types/live";

import { callerOf, livePoint, registerPilot } from "./testApi";

type Server = { url: string; stop: (signal: NodeJS.Signals) => Promise<void> };

const FLIGHTS = 8;

/**
 * Sends points without pause and kills the server once for each delay, counted from its first
 * acknowledgement. After every restart, counts the acknowledged points that are missing.
 */
export async function killDuringIngest(start: () => Promise<Server>, delaysMs: number[]) {
  let server = await start();
  const { token, call } = await registerPilot(server.url);
  const flights = await Promise.all(
    Array.from({ length: FLIGHTS }, async () => {
      const id = randomUUID();
      const { json } = await call("PUT", `/live/${id}`, { visibility: "public" });
      return { id, link: String(json.token), acknowledged: 0, checked: 0 };
    }),
  );
  let lost = 0;

  for (const delayMs of delaysMs) {
    const asPilot = callerOf(server.url, token);
    async function sendNext(flight: (typeof flights)[number]): Promise<boolean> {
      const points = [1, 2, 3, 4, 5].map((n) => livePoint(flight.id, flight.acknowledged + n));
      const reply = await asPilot("POST", `/live/${flight.id}/points`, { points }).catch(
        () => null,
      );
      if (reply?.status === 200) flight.acknowledged += points.length;
      return reply?.status === 200;
    }
    await Promise.all(flights.map(sendNext));
    const sending = flights.map(async (flight) => {
      while (await sendNext(flight));
    });
    await sleep(delayMs);
    await Promise.all([server.stop("SIGKILL"), ...sending]);

    server = await start();
    for (const flight of flights) {
      const { json } = await callerOf(server.url)(
        "GET",
        `/live/${flight.link}?after=${flight.checked}`,
      );
      const kept = liveViewSchema
        .parse(json)
        .points.filter(({ seq }) => seq <= flight.acknowledged);
      lost += flight.acknowledged - flight.checked - kept.length;
      flight.checked = flight.acknowledged;
    }
  }
  await server.stop("SIGTERM");
  return { lost, acknowledged: flights.reduce((sum, flight) => sum + flight.acknowledged, 0) };
}
