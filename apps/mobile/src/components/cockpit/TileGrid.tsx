import { memo, useMemo } from "react";
import { View } from "react-native";

import { cockpitIds } from "@/testIds/cockpit";
import { PageContext, type PageSetting } from "./controls";
import { rectOf } from "./geometry";
import { TileView } from "./TileView";
import type { Box } from "./tile/useTile";

type Props = Box &
  PageSetting & {
    /** A page out of sight shows only its cards, and a picture is not the page being flown. */
    shown?: "live" | "resting" | "picture";
  };

export const TileGrid = memo(function TileGrid(props: Props) {
  const { page, index, turnPage, width, height, shown = "live" } = props;
  const setting = useMemo(() => ({ page, index, turnPage }), [page, index, turnPage]);

  return (
    <PageContext value={setting}>
      <View aria-hidden={shown !== "live"} style={{ width, height }}>
        {page.tiles.map((tile) => {
          const rect = rectOf(tile, props);
          return (
            <View
              key={`${tile.x},${tile.y}`}
              testID={shown === "live" ? cockpitIds.tile(tile.type) : undefined}
              style={{ position: "absolute", ...rect }}
            >
              <TileView
                type={tile.type}
                unit={tile.unit}
                options={tile.options}
                width={rect.width}
                height={rect.height}
                resting={shown === "resting"}
              />
            </View>
          );
        })}
      </View>
    </PageContext>
  );
});
