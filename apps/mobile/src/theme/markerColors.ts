import palette from "./palette.json";

export const MARKER_COLOR_NAMES = [
  "amber",
  "red",
  "pink",
  "blue",
  "green",
  "white",
  "black",
] as const;

/** What the pilot can paint the puck and the glide line with. */
export const MARKER_COLORS: Record<(typeof MARKER_COLOR_NAMES)[number], string> = {
  amber: "#f59e0b",
  red: "#ef4444",
  pink: "#e879f9",
  blue: "#3b82f6",
  green: "#22c55e",
  white: "#ffffff",
  black: "#1c1917",
};

/** Black gets a white outline and the others a black one, so that each shows on any map. */
export function outlineOf(color: string): string {
  return color === MARKER_COLORS.black ? palette.light.halo : palette.light.outline;
}
