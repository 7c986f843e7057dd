import type { NavigatorScreenParams } from "@react-navigation/native";

import type { AltitudeRoutes } from "@/components/altitude/screens";
import type { CockpitRoutes } from "@/components/cockpit/screens";
import type { CompetitionsRoutes } from "@/components/competitions/screens";
import type { DevicesRoutes } from "@/components/devices/screens";
import type { LiveRoutes } from "@/components/live/screens";
import type { LogbookRoutes } from "@/components/logbook/screens";
import type { ManualRoutes } from "@/components/manual/screens";
import type { MapsRoutes } from "@/components/maps/screens";
import type { ReplayRoutes } from "@/components/replay/screens";
import type { SettingsRoutes } from "@/components/settings/screens";
import type { TasksRoutes } from "@/components/tasks/screens";
import type { WindRoutes } from "@/components/wind/screens";

export type TabRoutes = Record<"fly" | "flights" | "tasks" | "maps" | "settings", undefined>;

export type Routes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & AltitudeRoutes &
  CockpitRoutes &
  CompetitionsRoutes &
  DevicesRoutes &
  LiveRoutes &
  LogbookRoutes &
  ManualRoutes &
  MapsRoutes &
  ReplayRoutes &
  SettingsRoutes &
  TasksRoutes &
  WindRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
