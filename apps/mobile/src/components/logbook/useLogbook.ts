import type { LogbookEntry } from "@packages/domain/logbook/entry";
import type { FlightId } from "@packages/domain/track/ids";
import { useCallback, useEffect } from "react";

import { watchChanges } from "@/db/changes";
import { type Loaded, useLoaded } from "@/hooks/useLoaded";
import { FLIGHTS } from "@/repositories/flightRepository";
import { LOGBOOK, logbookRepository } from "@/repositories/logbookRepository";

function useFromLogbook<Data>(load: () => Promise<Data>): Loaded<Data> {
  const loaded = useLoaded(load, FLIGHTS);
  useEffect(() => watchChanges(LOGBOOK, loaded.reload), [loaded.reload]);
  return loaded;
}

/** Newest first. */
export function useLogbook(): Loaded<LogbookEntry[]> {
  return useFromLogbook(logbookRepository.list);
}

export function useLogbookEntry(flightId: FlightId): Loaded<LogbookEntry | null> {
  return useFromLogbook(useCallback(() => logbookRepository.find(flightId), [flightId]));
}
