import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import ShieldAlert from "lucide-react-native/icons/shield-alert";

import type { TileDefinitions } from "@/components/cockpit/tile/definition";
import { HeightAboveGroundTile } from "./HeightAboveGroundTile";
import { NextAirspaceTile } from "./NextAirspaceTile";
import { SideViewTile } from "./SideViewTile";

export const airspaceTiles: TileDefinitions = {
  nextAirspace: {
    component: NextAirspaceTile,
    icon: ShieldAlert,
    size: { w: 3, h: 1 },
    group: "navigation",
  },
  sideView: {
    component: SideViewTile,
    icon: MountainSnow,
    size: { w: 4, h: 2 },
    group: "navigation",
  },
  heightAboveGround: {
    component: HeightAboveGroundTile,
    icon: ArrowDownToLine,
    size: { w: 2, h: 1 },
    group: "flight",
    quantity: "altitude",
  },
};
