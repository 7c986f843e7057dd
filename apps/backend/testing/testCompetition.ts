import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { writeIgc } from "@packages/domain/igc/writeIgc";
import { type Task, taskIdSchema } from "@packages/domain/task/task";
import { makeTask } from "@packages/domain/task/testing/tasks";
import type { Fix } from "@packages/domain/track/fix";
import type { RecordingKind } from "@packages/domain/track/recordingKind";
import { competitionSchema, resultListSchema } from "@packages/types/competition";
import { type ServerFrame, serverFrameSchema } from "@packages/types/messenger";
import { WebSocket } from "ws";

import type { registerPilot } from "./testApi";

type Pilot = Pick<Awaited<ReturnType<typeof registerPilot>>, "call">;

export async function createCompetition(organiser: Pilot, pilots: Pilot[] = [], details = {}) {
  const { json } = await organiser.call("POST", "/competitions", { name: "Open", ...details });
  const { id, code } = competitionSchema.parse(json);
  for (const pilot of pilots) await pilot.call("POST", "/competitions/join", { code });
  return { id, code, path: `/competitions/${id}` };
}

export async function publishTask(organiser: Pilot, path: string, changes: Partial<Task> = {}) {
  const task = makeTask({ id: taskIdSchema.parse(randomUUID()), anyDay: false, ...changes });
  assert.equal((await organiser.call("POST", `${path}/tasks`, task)).status, 201);
  const taskPath = `${path}/tasks/${task.id}`;
  const results = async () =>
    resultListSchema.parse((await organiser.call("GET", `${taskPath}/results`)).json).results;
  return { task, taskPath, results };
}

export const textDraft = (body: string, fields = {}) => ({
  draftId: randomUUID(),
  kind: "text",
  body,
  ...fields,
});

export function trackUpload(fixes: Fix[], fields = {}, kind: RecordingKind = "flight") {
  const igc = writeIgc(fixes, { pilot: null, glider: null, kind, practice: false });
  const igcBase64 = Buffer.from(igc).toString("base64");
  return { id: randomUUID(), origin: "recorded", igcBase64, ...fields };
}

export async function connectMessenger(url: string, token: string, known: unknown[] = []) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/messenger`);
  const frames: ServerFrame[] = [];
  socket.on("message", (data) => frames.push(serverFrameSchema.parse(JSON.parse(`${data}`))));
  const closed = once(socket, "close").then(([code]) => code);
  await once(socket, "open");
  const send = (frame: unknown) => socket.send(JSON.stringify(frame));

  async function answerTo(frame: unknown): Promise<void> {
    const from = frames.length;
    send(frame);
    const answered = () => frames.slice(from).some(({ event }) => event === "caughtUp");
    while (!answered() && socket.readyState === WebSocket.OPEN) {
      await Promise.race([once(socket, "message"), closed]);
    }
  }
  await answerTo({ event: "hello", token, known });

  return {
    socket,
    frames,
    closed,
    send,
    /** Resolves when the server has sent all that it has for this client. */
    drained: () => answerTo({ event: "ping" }),
    messages: () => frames.flatMap((frame) => ("message" in frame ? [frame.message] : [])),
  };
}
