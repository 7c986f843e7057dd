import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";
import Diff from "lucide-react-native/icons/diff";
import Gauge from "lucide-react-native/icons/gauge";
import Plane from "lucide-react-native/icons/plane";
import Satellite from "lucide-react-native/icons/satellite";

import type { TileDefinitions } from "@/components/cockpit/tile/definition";
import {
  AltitudeDifferenceTile,
  BaroAltTile,
  FlightLevelTile,
  GnssAltTile,
  HeightAboveLaunchTile,
} from "./AltitudeTiles";

const FIGURE = { size: { w: 2, h: 1 }, group: "flight" } as const;
const HEIGHT = { ...FIGURE, quantity: "altitude" } as const;

export const altitudeTiles: TileDefinitions = {
  baroAlt: { ...HEIGHT, component: BaroAltTile, icon: Gauge },
  gnssAlt: { ...HEIGHT, component: GnssAltTile, icon: Satellite },
  flightLevel: { ...FIGURE, component: FlightLevelTile, icon: Plane },
  heightAboveLaunch: { ...HEIGHT, component: HeightAboveLaunchTile, icon: ArrowUpFromLine },
  altitudeDifference: { ...HEIGHT, component: AltitudeDifferenceTile, icon: Diff },
};
