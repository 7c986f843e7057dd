import { once } from "node:events";
import { createServer } from "node:http";

import { writePng } from "@packages/domain/testing/writePng";

export const TILE_COLOR = [40, 160, 90] as const;
export const GROUND_M = 1000;

const groundCode = (GROUND_M + 10_000) * 10;
const picture = writePng(64, () => [...TILE_COLOR, 255]);
const heights = writePng(64, () => [
  groundCode >> 16,
  (groundCode >> 8) & 255,
  groundCode & 255,
  255,
]);

/** Answers on Mapbox's paths with one-coloured pictures and level ground. */
export async function startTileServer(token: string) {
  const control = { refuses: (_path: string) => false };
  const server = createServer(({ url = "" }, reply) => {
    reply.setHeader("Access-Control-Allow-Origin", "*").setHeader("Cache-Control", "no-store");
    if (!url.endsWith(`?access_token=${token}`) || control.refuses(url)) reply.writeHead(403).end();
    else
      reply
        .setHeader("Content-Type", "image/png")
        .end(url.includes("terrain-rgb") ? heights : picture);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = server.address();
  return {
    origin: `http://127.0.0.1:${typeof address === "object" && address?.port}`,
    control,
    stop: () => server.close().closeAllConnections(),
  };
}
