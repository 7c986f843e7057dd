import { usePreference } from "@/hooks/usePreference";
import { type Appearance, appearancePreference } from "@/store/layout/preferences";
import { gliderTypePreference } from "@/store/preferences/appPreferences";
import { MARKER_COLORS } from "@/theme/markerColors";
import { useScheme } from "@/theme/theme";

/** Until the pilot chooses, the wing follows the glider type and the line follows the theme. */
export function useAppearance() {
  const [stored, store] = usePreference(appearancePreference);
  const [gliderType] = usePreference(gliderTypePreference);
  const wingShape = stored.wingShape ?? (gliderType === "hangGlider" ? "delta" : "arc");
  const ink = useScheme() === "dark" ? MARKER_COLORS.white : MARKER_COLORS.black;
  return {
    look: { ...stored, wingShape, lineColor: stored.lineColor ?? ink },
    change: (changes: Partial<Appearance>) => store({ ...stored, ...changes }),
  };
}
