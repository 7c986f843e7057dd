import type { CompetitionId } from "@packages/domain/competition/ids";
import type { UserId } from "@packages/domain/live/ids";
import DataLoader from "dataloader";

import type { CompetitionRepository } from "./competitionRepository";
import type { MessageRepository } from "./messageRepository";

export type SharedReads = ReturnType<typeof createSharedReads>;

/** Callers of one moment who ask the same get one reading. Nothing is kept for later ones. */
function shared<Key, Value>(read: (key: Key) => Promise<Value>): (key: Key) => Promise<Value> {
  const loader = new DataLoader<Key, Value, string>(
    (keys): Promise<Value[]> => {
      loader.clearAll();
      return Promise.all(keys.map(read));
    },
    { cacheKeyFn: (key) => JSON.stringify(key) },
  );
  return (key) => loader.load(key);
}

/** A message wakes a whole field's sockets at once, and they read it with two queries between them. */
export function createSharedReads(
  competitions: CompetitionRepository,
  messages: MessageRepository,
) {
  const standings = new DataLoader((ids: readonly UserId[]) => competitions.standingsOfAll(ids), {
    cache: false,
    maxBatchSize: 1000,
  });
  return {
    standingsOf: (userId: UserId) => standings.load(userId),
    competition: shared(competitions.find),
    /** It includes what only organisers may read. */
    page: shared(({ id, after }: { id: CompetitionId; after: number }) =>
      messages.after(id, after),
    ),
  };
}
