import { placeTile } from "@packages/domain/layout/arrange";
import { sameCells, stretched } from "@packages/domain/layout/grid";
import { type Cells, GRID_COLUMNS, GRID_ROWS } from "@packages/domain/layout/layout";
import { useMemo, useState } from "react";
import { View } from "react-native";

import { layoutIds } from "@/testIds/layout";
import { cn } from "@/theme/cn";
import { PageContext } from "../cockpit/controls";
import { cellPitch, rectOf } from "../cockpit/geometry";
import type { Box } from "../cockpit/tile/useTile";
import { EditableTile } from "./EditableTile";
import { ResizeHandle } from "./ResizeHandle";
import type { TileEditing } from "./useTileEditing";

const EVERY_CELL = Array.from({ length: GRID_COLUMNS * GRID_ROWS }, (_, cell) => ({
  x: cell % GRID_COLUMNS,
  y: Math.floor(cell / GRID_COLUMNS),
  w: 1,
  h: 1,
}));

type Hover = { index: number; target: Cells; moving: boolean };

/** While a tile is dragged, the others stand where the drop would put them. */
export function EditableGrid({ editing, grid }: { editing: TileEditing; grid: Box }) {
  const { page, pageIndex, selected } = editing;
  const [hover, setHover] = useState<Hover | null>(null);
  const setting = useMemo(() => ({ page, index: pageIndex }), [page, pageIndex]);
  const preview = hover && placeTile(page.tiles, hover.index, hover.target);
  const tiles = page.tiles.map((tile, index) =>
    hover?.moving && hover.index === index ? tile : (preview?.[index] ?? tile),
  );

  function hoverOver(index: number, target: Cells | null, moving: boolean) {
    setHover(
      (last) =>
        target && (last && sameCells(last.target, target) ? last : { index, target, moving }),
    );
  }

  function resizeHandle(index: number) {
    const [tile, shown] = [page.tiles[index], tiles[index]];
    if (!tile || !shown) return null;
    const { width, height } = cellPitch(grid);
    const targetOf = (dx: number, dy: number) => stretched(tile, dx / width, dy / height);
    return (
      <ResizeHandle
        rect={rectOf(shown, grid)}
        onDrag={(dx, dy) => hoverOver(index, targetOf(dx, dy), false)}
        onDrop={(dx, dy) => editing.place(index, targetOf(dx, dy))}
        onRelease={() => setHover(null)}
      />
    );
  }

  return (
    <PageContext value={setting}>
      {EVERY_CELL.map((cell) => (
        <View
          key={`${cell.x},${cell.y}`}
          className="absolute rounded-xl border border-edge border-dashed"
          style={rectOf(cell, grid)}
        />
      ))}
      {[...tiles.entries()].map(([index, tile]) => (
        <EditableTile
          key={index}
          tile={tile}
          grid={grid}
          selected={index === selected}
          onSelect={() => editing.select(index)}
          onHover={(target) => hoverOver(index, target, true)}
          onPlace={(target) => editing.place(index, target)}
        />
      ))}
      {hover && (hover.moving || !preview) && (
        <View
          testID={layoutIds.drop}
          pointerEvents="none"
          className={cn(
            "absolute rounded-xl border-2 border-dashed",
            preview ? "border-accentInk bg-accentSoft" : "border-danger",
          )}
          style={rectOf(hover.target, grid)}
        />
      )}
      {selected !== null && !hover?.moving && resizeHandle(selected)}
    </PageContext>
  );
}
