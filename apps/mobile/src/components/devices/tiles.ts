import Plane from "lucide-react-native/icons/plane";

import type { TileDefinitions } from "@/components/cockpit/tile/definition";
import { TrafficTile } from "./TrafficTile";

export const devicesTiles: TileDefinitions = {
  traffic: { component: TrafficTile, icon: Plane, size: { w: 2, h: 1 }, group: "navigation" },
};
