import type { Quantity } from "@packages/domain/units/units";

import type { Measure } from "@/format/format";
import { useFormat } from "@/hooks/useFormat";
import type { Instruments } from "@/instruments/source";
import { useInstrument } from "@/instruments/useInstrument";
import { useTile } from "./useTile";

/** The tile's main figure in its unit. `select` gives metres, metres a second or hPa. */
export function useMeasure(
  quantity: Quantity,
  select: (instruments: Instruments) => number | null | undefined,
  options: { signed?: boolean; decimals?: number } = {},
): Measure {
  const format = useFormat();
  const { unit } = useTile();
  return useInstrument((now) => format[quantity](select(now) ?? null, { ...options, unit }));
}
