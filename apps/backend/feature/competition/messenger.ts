import { upgradeWebSocket } from "@hono/node-server";
import { MINUTE_MS, SECOND_MS } from "@packages/domain/time/durations";
import { CLOSE_CODE_BASE, clientFrameSchema, type ServerFrame } from "@packages/types/messenger";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import { WebSocket } from "ws";
import { ZodError } from "zod";

import { notSignedIn } from "../../middleware/auth";
import type { Feature, Logger, Services } from "../../services";
import { CHANGES_CHANNEL } from "./changes";
import { openSession, type Session, type SessionParts } from "./messengerSession";

const HELLO_WITHIN_MS = 20 * SECOND_MS;
const SILENT_FOR_MS = 3 * MINUTE_MS;
const MAX_WAITING_FRAMES = 200;
export const MAX_FRAMES_A_MINUTE = 600;

function statusOf(error: unknown, logger: Logger): number {
  if (error instanceof HTTPException) return error.status;
  if (error instanceof ZodError || error instanceof SyntaxError) return 400;
  // A failed query's own message holds its parameters; the cause names the fault without them.
  logger.error(`The messenger failed: ${error instanceof Error ? (error.cause ?? error) : error}`);
  return 500;
}

/** Serves one socket, a step at a time, so that messages leave and are stored in order. */
function serve(socket: WebSocket, parts: SessionParts, { logger, now }: Services) {
  let session: Session | undefined;
  let steps = Promise.resolve();
  let waiting = 0;
  let catchUpDue = false;
  let minute = { startT: now(), frames: 0 };
  let silence = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);

  const close = (status: number) => socket.close(CLOSE_CODE_BASE + status);
  // Waiting for the write keeps a slow reader's backlog in the database and out of memory.
  const send = (frame: ServerFrame) =>
    new Promise<void>((resolve) => socket.send(JSON.stringify(frame), () => resolve()));

  function inTurn(step: () => Promise<void>): void {
    waiting++;
    steps = steps
      .then(() => (socket.readyState === WebSocket.OPEN ? step() : undefined))
      .catch((error) => close(statusOf(error, logger)))
      .finally(() => waiting--);
  }

  async function answer(text: string): Promise<void> {
    const frame = clientFrameSchema.parse(JSON.parse(text));
    if (frame.event === "hello") session = await openSession(parts, frame, send);
    if (!session) throw notSignedIn();
    clearTimeout(silence);
    if (socket.readyState !== WebSocket.OPEN) return;
    silence = setTimeout(() => socket.terminate(), SILENT_FOR_MS);
    if (frame.event === "post") return session.post(frame);
    // Also makes up for a notification lost while the database connection was down.
    await session.catchUp();
    await send({ event: "caughtUp" });
  }

  socket.on("close", () => clearTimeout(silence));
  socket.on("message", (data) => {
    if (now() - minute.startT > MINUTE_MS) minute = { startT: now(), frames: 0 };
    if (++minute.frames > MAX_FRAMES_A_MINUTE || waiting > MAX_WAITING_FRAMES) close(429);
    else inTurn(() => answer(data.toString()));
  });

  return {
    finished: () => steps,
    onChange(id: string): void {
      // While a step runs, the session may be about to follow a competition that has just changed.
      if (catchUpDue || !session || (waiting === 0 && !session.concerns(id))) return;
      catchUpDue = true;
      inTurn(async () => {
        catchUpDue = false;
        await session?.catchUp();
      });
    },
  };
}

export function createMessenger(services: Services, parts: SessionParts): Feature {
  const open = new Set<ReturnType<typeof serve>>();
  let stopListening: (() => Promise<void>) | undefined;

  return {
    routes: new Hono().get(
      "/messenger",
      upgradeWebSocket(() => ({
        onOpen(_event, { raw }) {
          if (!(raw instanceof WebSocket)) return;
          const served = serve(raw, parts, services);
          open.add(served);
          raw.on("close", () => served.finished().then(() => open.delete(served)));
        },
      })),
    ),
    async start() {
      stopListening = await services.database.listen(CHANGES_CHANNEL, (id) => {
        for (const served of open) served.onChange(id);
      });
    },
    async stop() {
      await stopListening?.();
      await Promise.all([...open].map((served) => served.finished()));
    },
  };
}
