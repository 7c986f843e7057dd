import { useMemo, useRef, useSyncExternalStore } from "react";
import { shallowEqual } from "react-redux";

import { type Instruments, useInstrumentSource } from "./source";

type Equal<Shown> = (a: Shown, b: Shown) => boolean;

/** Selects from a value that changes, and renders again only when the selection does. */
export function useSelection<Value, Shown>(
  source: { read: () => Value; subscribe: (onChange: () => void) => () => void },
  select: (value: Value) => Shown,
  equal: Equal<Shown> = shallowEqual,
): Shown {
  const last = useRef<{ shown: Shown } | null>(null);

  const read = useMemo(() => {
    let selectedFrom: Value | null = null;
    return () => {
      const value = source.read();
      if (last.current && value === selectedFrom) return last.current.shown;
      const shown = select(value);
      selectedFrom = value;
      if (!last.current || !equal(last.current.shown, shown)) last.current = { shown };
      return last.current.shown;
    };
  }, [source, select, equal]);

  return useSyncExternalStore(source.subscribe, read);
}

/**
 * Reads the instruments, and renders again only when the result changes. Select what is shown,
 * rounded or formatted, so that a fix which changes nothing on screen costs no render.
 */
export function useInstrument<Shown>(
  select: (instruments: Instruments) => Shown,
  equal?: Equal<Shown>,
): Shown {
  return useSelection(useInstrumentSource(), select, equal);
}
