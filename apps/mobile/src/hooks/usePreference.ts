import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import type { Preference } from "@/store/preferences/definePreference";

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const dispatch = useDispatch();
  const set = useCallback(
    (value: Value) => void dispatch(preference.set(value)),
    [dispatch, preference],
  );
  return [useSelector(preference.select), set];
}
