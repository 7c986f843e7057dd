import { useMemo, useRef, useSyncExternalStore } from "react";
import { shallowEqual } from "react-redux";

import { type Instruments, useInstrumentSource } from "./source";

/**
 * Reads the instruments, and renders again only when the result changes. Select what is shown,
 * rounded or formatted, so that a fix which changes nothing on screen costs no render.
 */
export function useInstrument<Shown>(
  select: (instruments: Instruments) => Shown,
  equal: (a: Shown, b: Shown) => boolean = shallowEqual,
): Shown {
  const source = useInstrumentSource();
  const last = useRef<{ shown: Shown } | null>(null);

  const read = useMemo(() => {
    let selectedFrom: Instruments | null = null;
    return () => {
      const instruments = source.read();
      if (last.current && instruments === selectedFrom) return last.current.shown;
      const shown = select(instruments);
      selectedFrom = instruments;
      if (!last.current || !equal(last.current.shown, shown)) last.current = { shown };
      return last.current.shown;
    };
  }, [source, select, equal]);

  return useSyncExternalStore(source.subscribe, read);
}
