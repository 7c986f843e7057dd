/** Height and speed, from least to most. Lightness rises along it. Draw it with an outline. */
export const AMOUNT_RAMP = ["#7c3aed", "#3b82f6", "#06b6d4", "#4ade80", "#bef264", "#fef08a"];

export const ROUTE_COLOR = "#d946ef";
