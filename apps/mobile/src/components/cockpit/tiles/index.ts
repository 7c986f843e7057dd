import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Clock from "lucide-react-native/icons/clock";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Gauge from "lucide-react-native/icons/gauge";
import Lock from "lucide-react-native/icons/lock";
import MapIcon from "lucide-react-native/icons/map";
import Menu from "lucide-react-native/icons/menu";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Radar from "lucide-react-native/icons/radar";
import Timer from "lucide-react-native/icons/timer";
import TrendingDown from "lucide-react-native/icons/trending-down";
import VolumeOff from "lucide-react-native/icons/volume-x";
import Wind from "lucide-react-native/icons/wind";

import type { TileDefinitions } from "../tile/definition";
import {
  EndTile,
  LockTile,
  MenuTile,
  MuteTile,
  NextPageTile,
  ZoomInTile,
  ZoomOutTile,
} from "./ButtonTiles";
import { AirtimeTile, ClockTile, GlideTile, SpeedTile } from "./FigureTiles";
import { MapTile } from "./MapTile";
import { PlanViewOptions } from "./PlanView";
import { RadarTile } from "./RadarTile";
import { VarioTile } from "./VarioTile";
import { MeasuredWindTile, WindTile } from "./WindTiles";

const figure = { group: "flight", size: { w: 2, h: 1 } } as const;
const plan = { group: "navigation", size: { w: 4, h: 4 }, optionsForm: PlanViewOptions } as const;
const button = { group: "button", size: { w: 1, h: 1 } } as const;

export const cockpitTiles: TileDefinitions = {
  vario: { ...figure, component: VarioTile, icon: ChevronsUpDown, quantity: "vario" },
  speed: { ...figure, component: SpeedTile, icon: Gauge, quantity: "speed" },
  glide: { ...figure, component: GlideTile, icon: TrendingDown },
  wind: { ...figure, component: WindTile, icon: Wind, quantity: "speed" },
  measuredWind: { ...figure, component: MeasuredWindTile, icon: FlaskConical, quantity: "speed" },
  clock: { ...figure, component: ClockTile, icon: Clock },
  airtime: { ...figure, component: AirtimeTile, icon: Timer },
  map: { ...plan, component: MapTile, icon: MapIcon },
  radar: { ...plan, component: RadarTile, icon: Radar },
  menu: { ...button, component: MenuTile, icon: Menu },
  end: { ...button, component: EndTile, icon: CircleStop },
  zoomIn: { ...button, component: ZoomInTile, icon: Plus },
  zoomOut: { ...button, component: ZoomOutTile, icon: Minus },
  mute: { ...button, component: MuteTile, icon: VolumeOff },
  lock: { ...button, component: LockTile, icon: Lock },
  nextPage: { ...button, component: NextPageTile, icon: ChevronsRight },
};
