import { altitudeScreens } from "@/components/altitude/screens";
import { cockpitScreens } from "@/components/cockpit/screens";
import { competitionsScreens } from "@/components/competitions/screens";
import { devicesScreens } from "@/components/devices/screens";
import { liveScreens } from "@/components/live/screens";
import { logbookScreens } from "@/components/logbook/screens";
import { manualScreens } from "@/components/manual/screens";
import { mapsScreens } from "@/components/maps/screens";
import { replayScreens } from "@/components/replay/screens";
import { settingsScreens } from "@/components/settings/screens";
import { tasksScreens } from "@/components/tasks/screens";
import { windScreens } from "@/components/wind/screens";
import type { Screen } from "./screen";

export const SCREENS: Record<string, Screen> = {
  ...altitudeScreens,
  ...cockpitScreens,
  ...competitionsScreens,
  ...devicesScreens,
  ...liveScreens,
  ...logbookScreens,
  ...manualScreens,
  ...mapsScreens,
  ...replayScreens,
  ...settingsScreens,
  ...tasksScreens,
  ...windScreens,
};
