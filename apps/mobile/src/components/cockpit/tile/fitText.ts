import type { Box } from "./useTile";

/** Outfit Bold's advances in ems, rounded up. Measuring instead would cost a second render. */
const EMS: [RegExp, number][] = [
  [/[.,:'’ \u00a0iljI]/, 0.3],
  [/[/°rtf-]/, 0.45],
  [/[\d–−+a-ln-vx-z]/, 0.6],
  [/[A-LN-VX-Z]/, 0.74],
];

export function widthEms(text: string): number {
  let ems = 0;
  for (const character of text) ems += EMS.find(([kind]) => kind.test(character))?.[1] ?? 1;
  return ems;
}

export const UNIT_GAP = 3;
const MIN_FONT_SIZE = 10;
/** Digits are 0.7 em tall, so the font may be a little larger than the room. */
const FONT_PER_HEIGHT = 1.08;
/** The unit moves below the figure only when that makes the figure clearly larger. */
const WORTH_STACKING = 1.12;

export type Fit = { fontSize: number; unitSize: number; unitBelow: boolean };

/** The largest figure of `valueEms` that fits in the box together with its unit. */
export function fitValue({ width, height }: Box, valueEms: number, unit: string): Fit {
  const unitSize = Math.round(Math.max(11, Math.min(18, height / 5, width / 11)));
  const unitWidth = unit ? widthEms(unit) * unitSize * 0.9 + UNIT_GAP : 0;
  const beside = Math.min(height * FONT_PER_HEIGHT, (width - unitWidth) / valueEms);
  const above = Math.min(height - unitSize, width / valueEms);
  const unitBelow = unit !== "" && above > beside * WORTH_STACKING;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.floor(unitBelow ? above : beside));
  return { fontSize, unitSize, unitBelow };
}
