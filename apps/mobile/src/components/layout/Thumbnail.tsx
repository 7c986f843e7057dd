import { area } from "@packages/domain/layout/grid";
import type { Page } from "@packages/domain/layout/layout";
import { memo } from "react";
import Svg, { Rect } from "react-native-svg";

import { useColors } from "@/theme/theme";
import { rectOf } from "../cockpit/geometry";

const SIZE = { width: 40, height: 68 };
const GAP = 1.5;
const LARGE_FROM_CELLS = 8;

/** A page's shape at a glance: its large tiles are amber. */
export const Thumbnail = memo(function Thumbnail({ page }: { page: Page }) {
  const { accent, edge, raised } = useColors();
  return (
    <Svg {...SIZE} aria-hidden>
      {page.tiles.length === 0 && <Rect {...SIZE} rx={3} fill={raised} />}
      {page.tiles.map((tile) => {
        const { left, top, ...size } = rectOf(tile, SIZE, GAP);
        const fill = area(tile) >= LARGE_FROM_CELLS ? accent : edge;
        return <Rect key={`${left},${top}`} x={left} y={top} {...size} rx={2} fill={fill} />;
      })}
    </Svg>
  );
});
