import type { Flight } from "@packages/domain/track/flight";

import { createTurns } from "@/db/turns";
import { flightRepository } from "@/repositories/flightRepository";
import type { SampleEntry } from "@/repositories/sampleRows";

/** Bounds the cost of each failed try while the disk is full and the backlog grows. */
const MAX_ENTRIES_A_WRITE = 500;

/** Holds what a recording has not yet written, until a write succeeds. */
export function createJournal(flight: Flight, firstSeq: number) {
  const inTurn = createTurns();
  const unwritten: SampleEntry[] = [];
  let nextSeq = firstSeq;
  let current = flight;
  let written: Flight | null = null;

  async function writeFlight(): Promise<void> {
    const writing = current;
    if (writing !== written) await flightRepository.saveProgress(writing);
    written = writing;
  }

  async function writeAll(): Promise<void> {
    if (!written) await writeFlight();
    while (unwritten.length > 0) {
      const entries = unwritten.slice(0, MAX_ENTRIES_A_WRITE);
      await flightRepository.append(flight.id, nextSeq, entries);
      unwritten.splice(0, entries.length);
      nextSeq += entries.length;
    }
    // Last, so that a flight is never stored as ended before all its samples are.
    await writeFlight();
  }

  return {
    add: (entry: SampleEntry) => void unwritten.push(entry),
    update(changed: Flight) {
      current = changed;
    },
    /** Whether everything so far is stored. */
    flush: (): Promise<boolean> =>
      inTurn(writeAll).then(
        () => true,
        () => false,
      ),
  };
}
