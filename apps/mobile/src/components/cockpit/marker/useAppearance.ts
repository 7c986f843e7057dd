import { usePreference } from "@/hooks/usePreference";
import { type Appearance, appearancePreference } from "@/store/layout/preferences";
import { gliderTypePreference } from "@/store/preferences/appPreferences";

/** Until the pilot chooses a wing, it is the one of their glider type. */
export function useAppearance() {
  const [stored, store] = usePreference(appearancePreference);
  const [gliderType] = usePreference(gliderTypePreference);
  const wingShape = stored.wingShape ?? (gliderType === "hangGlider" ? "delta" : "arc");
  return {
    look: { ...stored, wingShape },
    change: (changes: Partial<Appearance>) => store({ ...stored, ...changes }),
  };
}
