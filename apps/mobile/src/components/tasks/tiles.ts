import Flag from "lucide-react-native/icons/flag";
import Route from "lucide-react-native/icons/route";
import Timer from "lucide-react-native/icons/timer";
import TrendingDown from "lucide-react-native/icons/trending-down";

import type { TileDefinitions } from "@/components/cockpit/tile/definition";
import { TaskRadarTile } from "./TaskRadarTile";
import { DistanceToNextTile, FinalGlideTile, StartCountdownTile } from "./TaskTiles";

const FIGURE = { size: { w: 2, h: 1 }, group: "navigation" } as const;

export const tasksTiles: TileDefinitions = {
  taskRadar: { component: TaskRadarTile, icon: Route, size: { w: 4, h: 4 }, group: "navigation" },
  distanceToNext: { ...FIGURE, component: DistanceToNextTile, icon: Flag, quantity: "distance" },
  startCountdown: { ...FIGURE, component: StartCountdownTile, icon: Timer },
  finalGlide: { ...FIGURE, component: FinalGlideTile, icon: TrendingDown, quantity: "altitude" },
};
