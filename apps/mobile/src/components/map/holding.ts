import { createContext, useContext, useRef } from "react";

export const MapHiddenContext = createContext(false);

/** The newest value, or while the map is hidden the last one shown, so that nothing is redrawn. */
export function useShown<Value>(value: Value): Value {
  const hidden = useContext(MapHiddenContext);
  const shown = useRef(value);
  if (!hidden) shown.current = value;
  return shown.current;
}

/** Keeps a small value's identity for as long as its contents stay the same. */
export function useByValue<Value>(value: Value): Value {
  const json = JSON.stringify(value);
  const kept = useRef({ json, value });
  if (kept.current.json !== json) kept.current = { json, value };
  return kept.current.value;
}
