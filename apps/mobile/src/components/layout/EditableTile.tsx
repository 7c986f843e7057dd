import { shifted } from "@packages/domain/layout/grid";
import type { Cells, Tile } from "@packages/domain/layout/layout";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { cockpitIds } from "@/testIds/cockpit";
import { cn } from "@/theme/cn";
import { cellPitch, rectOf } from "../cockpit/geometry";
import { TileView } from "../cockpit/TileView";
import type { Box } from "../cockpit/tile/useTile";
import { useNames } from "../cockpit/useNames";
import { NUDGES } from "./nudges";
import { useDrag } from "./useDrag";

type Props = {
  tile: Tile;
  grid: Box;
  selected: boolean;
  onSelect: () => void;
  /** Where it would land, or null once it is let go. */
  onHover: (target: Cells | null) => void;
  onPlace: (target: Cells) => void;
};

export function EditableTile({ tile, grid, selected, onSelect, onHover, onPlace }: Props) {
  const { t } = useTranslation("layout");
  const { tileName } = useNames();
  const { type, x, y, w, h } = tile;
  const rect = rectOf(tile, grid);
  const pitch = cellPitch(grid);
  const targetOf = (dx: number, dy: number) => shifted(tile, dx / pitch.width, dy / pitch.height);

  const offset = useSharedValue({ dx: 0, dy: 0 });
  const following = useAnimatedStyle(() => {
    const { dx, dy } = offset.get();
    return { transform: [{ translateX: dx }, { translateY: dy }], opacity: dx || dy ? 0.85 : 1 };
  });
  const drag = useDrag({
    onGrab: onSelect,
    onDrag(dx, dy) {
      offset.set({ dx, dy });
      onHover(targetOf(dx, dy));
    },
    onDrop: (dx, dy) => onPlace(targetOf(dx, dy)),
    onRelease() {
      offset.set({ dx: 0, dy: 0 });
      onHover(null);
    },
  });

  return (
    <GestureDetector gesture={drag.gesture}>
      <Animated.View
        onPointerMove={drag.onPointerMove}
        testID={cockpitIds.tile(type)}
        style={[{ position: "absolute", zIndex: selected ? 1 : 0, ...rect }, following]}
      >
        <View aria-hidden pointerEvents="none">
          <TileView
            type={type}
            unit={tile.unit}
            options={tile.options}
            width={rect.width}
            height={rect.height}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t("tileAt", { name: tileName(type), column: x + 1, row: y + 1, w, h })}
          aria-selected={selected}
          accessibilityActions={NUDGES.map(({ name }) => ({ name, label: t(`nudge.${name}`) }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
            if (nudge) onPlace(nudge.apply(tile));
          }}
          onPress={onSelect}
          className={cn(
            "absolute inset-0 rounded-xl border-[3px]",
            selected ? "border-accent" : "border-transparent",
          )}
        />
      </Animated.View>
    </GestureDetector>
  );
}
