import { addTile, placeTile } from "@packages/domain/layout/arrange";
import { sameCells } from "@packages/domain/layout/grid";
import type { Cells, Size, Tile } from "@packages/domain/layout/layout";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useNotice } from "@/hooks/useNotice";
import { useEditedPage } from "./useEditedPage";

type Selection = { pageIndex: number; tileIndex: number; type: string };

/** The selected tile, and all that can be done to the page's tiles. */
export function useTileEditing() {
  const { t } = useTranslation("layout");
  const notice = useNotice();
  const { page, index: pageIndex, setTiles } = useEditedPage();
  const [selection, setSelection] = useState<Selection | null>(null);
  const { tiles } = page;
  // Undo, Restore or a turn of the page may have taken the selected tile away.
  const stillThere =
    selection?.pageIndex === pageIndex && tiles[selection.tileIndex]?.type === selection.type;

  function select(tileIndex: number, type = tiles[tileIndex]?.type ?? "") {
    setSelection({ pageIndex, tileIndex, type });
  }

  function apply(arranged: Tile[] | null) {
    if (arranged) setTiles(arranged);
    else notice(t("noRoom"));
  }

  return {
    page,
    pageIndex,
    selected: stillThere ? selection.tileIndex : null,
    select,
    place(tileIndex: number, target: Cells) {
      const tile = tiles[tileIndex];
      if (tile && !sameCells(tile, target)) apply(placeTile(tiles, tileIndex, target));
    },
    add(type: string, size: Size) {
      apply(addTile(tiles, type, size));
      select(tiles.length, type);
    },
    adjust(tileIndex: number, settings: Pick<Tile, "unit" | "options">) {
      setTiles(tiles.map((tile, at) => (at === tileIndex ? { ...tile, ...settings } : tile)));
    },
    remove(tileIndex: number) {
      setSelection(null);
      setTiles(tiles.filter((_, at) => at !== tileIndex));
    },
  };
}

export type TileEditing = ReturnType<typeof useTileEditing>;
