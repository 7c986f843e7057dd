import Camera from "lucide-react-native/icons/camera";

import type { TileDefinitions } from "@/components/cockpit/tile/definition";
import { CaptureTile } from "./CaptureTile";

export const liveTiles: TileDefinitions = {
  capture: { component: CaptureTile, icon: Camera, size: { w: 2, h: 1 }, group: "button" },
};
