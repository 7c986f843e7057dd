import type { DraftId } from "@packages/domain/competition/ids";
import type { UserId } from "@packages/domain/live/ids";
import { SECOND_MS } from "@packages/domain/time/durations";
import {
  CLOSE_CODE_BASE,
  type ClientFrame,
  type ServerFrame,
  serverFrameSchema,
} from "@packages/types/messenger";
import { buffers, channel } from "redux-saga";
import { call, put, race, take } from "typed-redux-saga";

import { bearer, type Credentials, credentialKeeper } from "@/api/credentials";
import { competitionRepository } from "@/repositories/competitionRepository";
import { messageRepository } from "@/repositories/messageRepository";
import { waitMs } from "../devices/waitMs";
import { competitionRevised, connectionChanged, draftStored } from "./messengerSlice";
import { pushMessage } from "./pushSagas";

/** A link that dies in a valley sends no close, so only an unanswered ping shows it. */
const PING_EVERY_MS = 20 * SECOND_MS;

type Incoming = { data: string } | { closeCode: number } | "draftStored";

function* receive(userId: UserId, frame: ServerFrame) {
  if ("message" in frame) {
    // The siren comes first, so that a full disk cannot silence it.
    yield* call(pushMessage, userId, frame.message);
    yield* call(messageRepository.keep, userId, frame.message);
  } else if (frame.event === "competition") {
    yield* call(competitionRepository.keep, userId, frame.competition);
    yield* put(competitionRevised());
  } else if (frame.event === "left") {
    yield* call(competitionRepository.forget, userId, frame.competitionId);
  } else if (frame.event === "refused") {
    yield* call(messageRepository.markRefused, frame.draftId);
  }
}

/** Runs one socket until it closes, falls silent or has no competition left to serve. */
export function* converse(credentials: Credentials, onHealthy: () => void) {
  const { server, userId, token } = credentials;
  const known = yield* call(competitionRepository.known, userId);
  const incoming = channel<Incoming>(buffers.expanding());
  const socket = new WebSocket(`${server.replace(/^http/i, "ws")}/messenger`);
  const send = (frame: ClientFrame) => socket.send(JSON.stringify(frame));
  const posted = new Set<DraftId>();
  let heard = false;

  socket.onopen = () => send({ event: "hello", token, known });
  socket.onclose = ({ code }) => incoming.put({ closeCode: code ?? 0 });
  socket.onmessage = ({ data }) => {
    heard = true;
    incoming.put({ data });
  };

  function* postDrafts() {
    for (const waiting of yield* call(messageRepository.waiting, userId)) {
      if (!posted.has(waiting.draft.draftId)) send({ event: "post", ...waiting });
      posted.add(waiting.draft.draftId);
    }
  }

  function* listen() {
    for (let caughtUp = false; ; ) {
      const next = yield* take(incoming);
      if (next !== "draftStored") {
        if ("closeCode" in next) return next.closeCode;
        // A newer server may have events that this version does not know.
        const frame = serverFrameSchema.safeParse(JSON.parse(next.data)).data;
        if (frame) yield* call(receive, userId, frame);
        if (
          frame?.event === "left" &&
          (yield* call(competitionRepository.known, userId)).length === 0
        ) {
          return null;
        }
        if (frame?.event === "caughtUp" && !caughtUp) {
          caughtUp = true;
          yield* put(connectionChanged(true));
        }
      }
      if (caughtUp) yield* call(postDrafts);
    }
  }

  function* passDrafts() {
    for (;;) {
      yield* take(draftStored);
      incoming.put("draftStored");
    }
  }

  function* ping() {
    for (;;) {
      yield* call(waitMs, PING_EVERY_MS);
      if (!heard) return;
      heard = false;
      onHealthy();
      send({ event: "ping" });
    }
  }

  try {
    const [closeCode] = yield* race([call(listen), call(passDrafts), call(ping)]);
    if (closeCode === CLOSE_CODE_BASE + 401) credentialKeeper.onRefused(bearer(credentials));
  } finally {
    socket.close();
    yield* put(connectionChanged(false));
  }
}
