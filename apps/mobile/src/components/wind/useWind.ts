import type { Bounds } from "@packages/domain/geo/bounds";
import { SECOND_MS } from "@packages/domain/time/durations";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useDispatch } from "react-redux";

import { useAppVisible } from "@/hooks/useAppVisible";
import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/store/hooks";
import { selectServerUrl } from "@/store/server";
import { selectAnswer, selectStations, windWanted } from "@/store/wind/windSlice";

const TICK_MS = 20 * SECOND_MS;

export type Wind = ReturnType<typeof useWind>;

/** Every known station, with those in `box` kept fresh for as long as the caller is in view. */
export function useWind(box: Bounds | null) {
  const dispatch = useDispatch();
  const now = useNow(TICK_MS);
  const focused = useIsFocused();
  const inView = useAppVisible() && focused;

  function want(forced: boolean) {
    if (box) dispatch(windWanted({ box, at: Date.now(), forced }));
  }

  const wantIfDue = useEffectEvent(() => want(false));
  const server = useAppSelector(selectServerUrl);
  const occasion = inView && `${server} ${box} ${now}`;
  useEffect(() => {
    if (occasion) wantIfDue();
  }, [occasion]);

  return {
    now,
    stations: useAppSelector(selectStations),
    /** Undefined until the first request for this box ends. */
    answer: useAppSelector((state) => (box ? selectAnswer(state, box) : undefined)),
    refresh: () => want(true),
  };
}
