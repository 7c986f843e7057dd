import { withTiles } from "@packages/domain/layout/arrange";
import { editedLayout } from "@packages/domain/layout/history";
import type { Tile } from "@packages/domain/layout/layout";
import { useDispatch } from "react-redux";

import { useAppSelector } from "@/store/hooks";
import { layoutEdited } from "@/store/layout/layoutSlice";

const NO_PAGE = { tiles: [] };

/** The page in the editor, with any unsaved changes. */
export function useEditedPage() {
  const dispatch = useDispatch();
  const layout = useAppSelector((state) => editedLayout(state.layout.history));
  const index = useAppSelector((state) =>
    Math.min(state.layout.pageIndex, layout.pages.length - 1),
  );
  return {
    layout,
    index,
    page: layout.pages[index] ?? NO_PAGE,
    setTiles: (tiles: Tile[]) => void dispatch(layoutEdited(withTiles(layout, index, tiles))),
  };
}
