import { inSharedCommit, type Write } from "@/db/sharedCommit";
import { createTurns } from "@/db/turns";

/** Bounds the cost of each failed try while the disk is full and the backlog grows. */
const MAX_WRITES_A_COMMIT = 100;

const inTurn = createTurns();
const unwritten: Write[] = [];

async function writeAll(): Promise<void> {
  while (unwritten.length > 0) {
    let count = 0;
    await inSharedCommit(async (sql) => {
      const writes = unwritten.slice(0, MAX_WRITES_A_COMMIT);
      count = writes.length;
      for (const write of writes) await write(sql);
    });
    unwritten.splice(0, count);
  }
}

/** The live queue's frequent writes, in order. They go to the disk in the commit of a fix. */
export const liveBacklog = {
  add: (write: Write) => void unwritten.push(write),
  /** What a full disk refuses is kept for the next call. */
  flush: () => inTurn(writeAll),
};
