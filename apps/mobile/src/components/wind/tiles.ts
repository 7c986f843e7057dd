import RadioTower from "lucide-react-native/icons/radio-tower";

import type { TileDefinitions } from "@/components/cockpit/tile/definition";
import { StationChoice } from "./StationChoice";
import { WindStationTile } from "./WindStationTile";

export const windTiles: TileDefinitions = {
  windStation: {
    component: WindStationTile,
    icon: RadioTower,
    size: { w: 2, h: 1 },
    group: "navigation",
    quantity: "speed",
    optionsForm: StationChoice,
  },
};
