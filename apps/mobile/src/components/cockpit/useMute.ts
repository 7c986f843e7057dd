import { usePreference } from "@/hooks/usePreference";
import { varioSoundPreference } from "@/store/altitude/varioSound";

export function useMute(): [muted: boolean, setMuted: (muted: boolean) => void] {
  const [sound, setSound] = usePreference(varioSoundPreference);
  return [!sound.on, (muted) => setSound({ ...sound, on: !muted })];
}
