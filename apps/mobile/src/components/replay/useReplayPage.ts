import { openReplay, type Replay } from "@packages/domain/replay/openReplay";
import { runInSlices } from "@packages/domain/time/slices";
import type { Flight } from "@packages/domain/track/flight";
import { flightIdSchema } from "@packages/domain/track/ids";
import type { Segment } from "@packages/domain/tracker/segments";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { entryTitle } from "@/components/logbook/entryTitle";
import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { useLoaded } from "@/hooks/useLoaded";
import { useNotice } from "@/hooks/useNotice";
import { usePreference } from "@/hooks/usePreference";
import { useRouteParams } from "@/navigation/useRouteParams";
import { FLIGHTS, flightRepository } from "@/repositories/flightRepository";
import { loadHazardEnvironment } from "@/repositories/hazardEnvironment";
import { logbookRepository } from "@/repositories/logbookRepository";
import { framePause } from "@/store/logbook/trackedFlight";
import { utcPreference } from "./preferences";

export type MarkSegment = (takeoffT: number, mark: Segment["mark"]) => Promise<void>;

async function loadReplay(flightId: string): Promise<Replay | null> {
  const flight = await flightRepository.find(flightId);
  if (!flight) return null;
  const samples = await flightRepository.samplesOf(flight.id);
  const fixes = samples.filter((sample) => sample.kind === "fix");
  // Damaged airspace or terrain must not keep a flight from opening.
  const env = await loadHazardEnvironment(fixes).catch(() => undefined);
  const replay = await runInSlices(openReplay(samples, flight.kind, { env }), framePause());
  // An earlier release may have judged a drive otherwise, and the logbook must agree with this.
  const airtime = flight.summary?.stats.airtime;
  if (airtime !== undefined && airtime !== replay.recording.summary.stats.airtime) {
    flightRepository.summarise(flight).catch(console.error);
  }
  return replay;
}

export function useReplayPage() {
  const { t } = useTranslation(["replay", "common"]);
  const { flightId } = useRouteParams<"Replay">();
  const { data: entry } = useLoaded(
    useCallback(async () => {
      const id = flightIdSchema.safeParse(flightId).data;
      return id && logbookRepository.find(id);
    }, [flightId]),
    FLIGHTS,
  );
  const format = useFormat();
  const notify = useNotice();
  const [utc] = usePreference(utcPreference);
  const [marking, setMarking] = useState(false);
  const { data: flight } = useLoaded(
    useCallback(() => flightRepository.find(flightId), [flightId]),
    FLIGHTS,
  );
  const loaded = useLoaded(useCallback(() => loadReplay(flightId), [flightId]));

  async function mark(marked: Flight, ...[takeoffT, mark]: Parameters<MarkSegment>) {
    if (marking) return;
    setMarking(true);
    const markT = loaded.data?.track.whole.end ?? takeoffT;
    await flightRepository
      .addInput(marked, { kind: "segmentMark", t: markT, takeoffT, mark })
      .catch(() => notify(t("common:error.save")));
    loaded.reload();
    setMarking(false);
  }

  const flights = loaded.data?.analysis.segments.filter(({ groundTravel }) => !groundTravel) ?? [];
  const startT = flights[0]?.start ?? flight?.startedAt;
  const date = startT === undefined ? null : format.date(startT, { utc });
  const ended = flight?.state === "ended" || flight?.state === "uploaded";
  const markSegment: MarkSegment | null = ended ? (...change) => mark(flight, ...change) : null;
  return {
    flight,
    entry,
    loaded,
    markSegment,
    title: entry ? entryTitle(entry, format) : t("title"),
    subtitle: joined(
      date,
      flights.length > 1 && t("flights", { number: flights.length }),
      entry?.practice && t("practice"),
    ),
  };
}
