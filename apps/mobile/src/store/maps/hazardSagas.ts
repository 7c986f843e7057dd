import { destination } from "@packages/domain/geo/sphere";
import type { HazardEnvironment } from "@packages/domain/hazards/hazards";
import type { Terrain } from "@packages/domain/terrain/terrain";
import { HOUR_MS } from "@packages/domain/time/durations";
import type { TrackerEvent } from "@packages/domain/tracker/tracker";
import { i18n } from "@packages/i18n/i18n";
import { call, put, select, take, takeEvery, takeLatest, takeLeading } from "typed-redux-saga";

import { changeChannel } from "@/db/changeChannel";
import { announceChange } from "@/db/changes";
import { encounterWords, gapMeasure } from "@/format/airspaceWords";
import { type Format, formatFor } from "@/format/format";
import { joined } from "@/format/joined";
import { FLIGHTS } from "@/repositories/flightRepository";
import { loadHazardEnvironment } from "@/repositories/hazardEnvironment";
import { HAZARD_FILES, hazardFileRepository } from "@/repositories/hazardFileRepository";
import { syncOperatorFiles } from "@/repositories/operatorFiles";
import { STORED_PACKS } from "@/repositories/packRepository";
import { openTerrain } from "@/repositories/terrainRepository";
import { THERMALS, thermalRepository } from "@/repositories/thermalRepository";
import { type Alert, alertDismissed, alertRaised } from "../alerts/alertsSlice";
import { unitsPreference } from "../preferences/appPreferences";
import { setHazardEnvironment } from "../recording/hazardEnvironment";
import { holdAwake } from "../recording/holdAwake";
import { recordingClosed, recordingOpened, sampleTracked } from "../recording/recordingSlice";
import { silencedZonesPreference, warnInOpenAirPreference } from "./mapsPreferences";
import { zoneSilenced } from "./mapsSlice";

const SILENCE_MS = 12 * HOUR_MS;
/** Further than an obstacle warning looks. */
const GROUND_READY_M = 1500;
const CORNERS_DEG = [45, 135, 225, 315];
const ALERT_PREFIX = "hazard:";

function alertFor(event: TrackerEvent, format: Format): Alert | null {
  if (event.type !== "airspaceWarning" && event.type !== "obstacleWarning") return null;
  const t = i18n.getFixedT(null, "airspace");
  const { id, name, level, approximate } = "encounter" in event ? event.encounter : event.obstacle;
  const card = {
    id: ALERT_PREFIX + id,
    tone: level >= 3 ? "danger" : "warning",
    sound: level >= 3 ? "alarm" : level === 2 ? "warning" : "chime",
  } as const;
  const doubt = approximate && t("approximate");
  if ("obstacle" in event) {
    const { text } = gapMeasure(event.obstacle.distanceM, format);
    return { ...card, title: t("obstacle"), body: joined(name, text, doubt) };
  }
  const { measure, words } = encounterWords(event.encounter, format);
  return {
    ...card,
    title: !measure && approximate ? words : t(`lies.${event.encounter.lies}`),
    body: joined(name, measure ? `${measure.text} ${words}`.trim() : false, doubt),
    offer: { label: t("silence"), action: zoneSilenced({ id, silent: true }) },
  };
}

/** Keeps the recorder's tracker supplied, with or without a screen. */
export function* supplyHazards() {
  let terrain: Terrain | null = null;

  function* supply() {
    const { flight, tracker } = yield* select((state: RootState) => state.recording);
    if (!flight) return;
    const loaded: HazardEnvironment = yield* call(() =>
      holdAwake(loadHazardEnvironment(tracker.fix ? [tracker.fix] : [])),
    );
    terrain = yield* call(openTerrain);
    setHazardEnvironment({
      ...loaded,
      warnInOpenAir: yield* select(warnInOpenAirPreference.select),
      silenced: yield* select(silencedZonesPreference.select),
    });
  }

  yield* takeLatest(changeChannel(HAZARD_FILES, STORED_PACKS), supply);
  yield* takeLatest(
    [recordingOpened.match, warnInOpenAirPreference.changed, silencedZonesPreference.changed],
    supply,
  );
  yield* takeEvery(sampleTracked, ({ payload: { tracker } }) => {
    const { fix } = tracker;
    const loading =
      fix &&
      terrain?.load([fix, ...CORNERS_DEG.map((deg) => destination(fix, deg, GROUND_READY_M))]);
    if (loading) void holdAwake(loading);
  });
  // After a fault this saga starts again, in the middle of a flight.
  yield* call(supply);
}

export function* raiseHazardAlerts() {
  yield* takeEvery(sampleTracked, function* ({ payload }) {
    if (payload.events.length === 0) return;
    const format = formatFor(yield* select(unitsPreference.select), i18n.language);
    for (const event of payload.events) {
      const alert = alertFor(event, format);
      if (alert) yield* put(alertRaised(alert));
      if (event.type === "hazardPassed") yield* put(alertDismissed(ALERT_PREFIX + event.id));
    }
  });
  yield* takeEvery(recordingClosed, function* () {
    for (const { id } of yield* select((state: RootState) => state.alerts.raised)) {
      if (id.startsWith(ALERT_PREFIX)) yield* put(alertDismissed(id));
    }
  });
  yield* takeEvery(zoneSilenced, function* ({ payload: { id, silent } }) {
    const now = Date.now();
    const fixT = yield* select((state: RootState) => state.recording.tracker.fix?.t ?? now);
    const before = Object.entries(yield* select(silencedZonesPreference.select));
    const others = before.filter(([other, until]) => other !== id && until > now);
    const added = silent ? { [id]: Math.max(now, fixT) + SILENCE_MS } : {};
    yield* put(silencedZonesPreference.set({ ...Object.fromEntries(others), ...added }));
  });
}

/** A pilot who uses the operator's files gets the day's notices on arming. */
export function* refreshOnArming() {
  yield* takeLeading(recordingOpened, async ({ payload }) => {
    if (payload.cause !== "armed") return;
    const files = await hazardFileRepository.list();
    if (files.some(({ origin }) => origin === "server")) await syncOperatorFiles().catch(() => {});
  });
}

/** Between flights only, so that a long logbook never competes with the instruments. */
export function* collectOwnThermals() {
  const changes = changeChannel(FLIGHTS);
  yield* takeEvery(recordingOpened, ({ payload }) => thermalRepository.forget(payload.flight.id));
  for (;;) {
    yield* take(changes);
    while (!(yield* select((state: RootState) => state.recording.flight))) {
      if (!(yield* call(thermalRepository.scanNextFlight))) break;
    }
    announceChange(THERMALS);
  }
}
