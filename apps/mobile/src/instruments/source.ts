import type { Scenery } from "@packages/domain/practice/exampleScene";
import { createContext, useContext, useMemo } from "react";
import { useStore } from "react-redux";

import type { RecordingState } from "@/store/recording/recordingSlice";

export type Instruments = Pick<RecordingState, "flight" | "tracker" | "trail">;

/** Where tiles read the flight from. */
export type InstrumentSource = {
  /** False in a replay or a figure, where tiles must not act, ask the network or read the clock. */
  live: boolean;
  /** Gives the same object until something changes. */
  read: () => Instruments;
  subscribe: (onChange: () => void) => () => void;
  /** In a figure, tiles show this in place of what is stored or heard. */
  scenery?: Scenery;
};

/** Without a provider, tiles show the open recording. */
export const InstrumentSourceContext = createContext<InstrumentSource | null>(null);

export function fixedSource(instruments: Instruments): InstrumentSource {
  return { live: false, read: () => instruments, subscribe: () => () => {} };
}

export function useInstrumentSource(): InstrumentSource {
  const provided = useContext(InstrumentSourceContext);
  const store = useStore<RootState>();
  return useMemo(
    () =>
      provided ?? {
        live: true,
        read: () => store.getState().recording,
        subscribe: store.subscribe,
      },
    [provided, store],
  );
}

export function useIsLive(): boolean {
  return useInstrumentSource().live;
}
