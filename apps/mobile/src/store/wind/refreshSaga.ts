import { type Bounds, boundsContain } from "@packages/domain/geo/bounds";
import { MINUTE_MS, SECOND_MS } from "@packages/domain/time/durations";
import { boxCovers, boxOfPoints } from "@packages/domain/wind/requestBox";
import { changedStations } from "@packages/domain/wind/stationList";
import type { Task } from "redux-saga";
import { call, fork, join, put, select, takeEvery } from "typed-redux-saga";

import { ONE_TRY } from "@/api/client";
import { connectionFault } from "@/api/connectionFault";
import { windRepository } from "@/repositories/windRepository";
import { serverPreference } from "../preferences/appPreferences";
import { holdAwake } from "../recording/holdAwake";
import { fetchStations } from "./windApi";
import { favouritesPreference } from "./windPreferences";
import {
  answersForgotten,
  boxAnswered,
  selectAnswer,
  stationsChanged,
  windSlice,
  windWanted,
} from "./windSlice";

const REFRESH_MS = 2 * MINUTE_MS;
const RETRY_MS = 30 * SECOND_MS;

type Wish = ReturnType<typeof windWanted>["payload"];

function* loadStored() {
  const stored = yield* call(() => windRepository.readAll().catch(() => []));
  const { stations } = yield* select(windSlice.selectSlice);
  yield* put(stationsChanged(changedStations(stations, stored)));
}

/** Favourites are listed and watched wherever they stand. */
function* withFavourites(wanted: Bounds) {
  const { stations } = yield* select(windSlice.selectSlice);
  const elsewhere = (yield* select(favouritesPreference.select))
    .flatMap((id) => stations[id] ?? [])
    .filter((station) => !boundsContain(wanted, station));
  const box = boxOfPoints(elsewhere);
  return box ? [wanted, box] : [wanted];
}

function* fetchBox(box: Bounds, { at, inFlight }: Wish) {
  try {
    const arrived = yield* call(() =>
      inFlight ? holdAwake(fetchStations(box, ONE_TRY)) : fetchStations(box),
    );
    const changed = changedStations((yield* select(windSlice.selectSlice)).stations, arrived);
    yield* put(stationsChanged(changed));
    yield* put(boxAnswered({ box, at, fault: null }));
    // Only a copy of what the server holds, so a full disk is no reason to trouble the pilot.
    void windRepository.write(changed).catch(() => {});
  } catch (error) {
    yield* put(boxAnswered({ box, at, fault: connectionFault(error) ?? "server" }));
  }
}

/** Does nothing, not even read the stored stations, until something wants wind. */
export function* refreshWind() {
  const underWay = new Set<Bounds>();

  function* fetchIfDue(box: Bounds, wish: Wish) {
    if ([...underWay].some((other) => boxCovers(other, box))) return;
    const last = yield* select(selectAnswer, box);
    const waitMs = last?.fault ? RETRY_MS : REFRESH_MS;
    if (last && !wish.forced && Math.abs(wish.at - last.at) < waitMs) return;
    underWay.add(box);
    yield* call(fetchBox, box, wish);
    underWay.delete(box);
  }

  yield* takeEvery(serverPreference.changed, function* () {
    yield* put(answersForgotten());
  });

  let loading: Task | undefined;
  yield* takeEvery(windWanted, function* ({ payload }) {
    loading ??= yield* fork(loadStored);
    yield* join(loading);
    for (const box of yield* withFavourites(payload.box)) yield* fork(fetchIfDue, box, payload);
  });
}
