import { once } from "node:events";
import { Server } from "node:http";

import { createAdaptorServer } from "@hono/node-server";
import { WebSocketServer } from "ws";

import { createApp } from "./app";
import type { Services } from "./services";

const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;
/** After a restart every pilot connects within 5 s, which overflows Node's 511. */
const WAITING_CONNECTIONS = 4096;

export type RunningServer = { url: string; close: () => Promise<void> };

export async function startServer(services: Services, webRoot?: string): Promise<RunningServer> {
  const { HOST, PORT } = services.config;
  const app = await createApp(services, webRoot);
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES });
  const server = createAdaptorServer({
    fetch: app.routes.fetch,
    hostname: HOST,
    // Node's 5 s would close a live pilot's connection just as the next points come.
    serverOptions: { keepAliveTimeout: 65_000 },
    websocket: { server: sockets },
  });
  server.listen({ host: HOST, port: PORT, backlog: WAITING_CONNECTIONS });
  await once(server, "listening");
  await app.start();

  const address = server.address();
  const port = typeof address === "object" && address ? address.port : PORT;
  return {
    url: `http://${HOST.includes(":") ? `[${HOST}]` : HOST}:${port}`,
    close: async () => {
      server.close();
      for (const socket of sockets.clients) socket.terminate();
      if (server instanceof Server) server.closeAllConnections();
      await app.stop();
    },
  };
}
