import { useCallback, useMemo, useState } from "react";
import { useDispatch } from "react-redux";

import { useAppSelector } from "@/store/hooks";
import { pageShown } from "@/store/layout/layoutSlice";

export function useCockpit() {
  const dispatch = useDispatch();
  const loading = useAppSelector((state) => state.layout.storage === "loading");
  const { pages } = useAppSelector((state) => state.layout.history.inUse.layout);
  const index = useAppSelector((state) => Math.min(state.layout.pageIndex, pages.length - 1));
  const [cover, setCover] = useState<"menu" | "lock" | null>(null);

  return {
    loading,
    cover,
    uncover: () => setCover(null),
    hasMenuTile: pages[index]?.tiles.some(({ type }) => type === "menu"),
    controls: useMemo(
      () => ({ openMenu: () => setCover("menu"), lock: () => setCover("lock") }),
      [],
    ),
    paging: {
      pages,
      index,
      onTurn: useCallback((to: number) => void dispatch(pageShown(to)), [dispatch]),
    },
  };
}
