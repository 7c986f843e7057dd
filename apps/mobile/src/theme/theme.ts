import { createContext, useContext } from "react";

import palette from "./palette.json";

export type Scheme = keyof typeof palette;
export type Colors = (typeof palette)[Scheme];
export type ColorName = keyof Colors;

export const FONTS = {
  normal: "Outfit_400Regular",
  medium: "Outfit_500Medium",
  semibold: "Outfit_600SemiBold",
  bold: "Outfit_700Bold",
};

export const SchemeContext = createContext<Scheme>("light");

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** The theme's colours, for what class names cannot reach: icons, SVG and maps. */
export function useColors(): Colors {
  return palette[useScheme()];
}
