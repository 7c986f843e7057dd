import type { SoundName } from "@packages/platform/sound";

import alarm from "../../assets/sounds/alarm.wav";
import chime from "../../assets/sounds/chime.wav";
import siren from "../../assets/sounds/siren.wav";
import warning from "../../assets/sounds/warning.wav";

export const SOUND_ASSETS: Record<SoundName, number> = { alarm, chime, siren, warning };
