import { shippedLayout } from "@packages/domain/layout/builtIns";
import { type Change, changesBetween, samePage } from "@packages/domain/layout/compare";
import { type KeptLayout, savesOf } from "@packages/domain/layout/history";
import type { Layout } from "@packages/domain/layout/layout";
import { useTranslation } from "react-i18next";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/store/hooks";
import { useNames } from "../cockpit/useNames";

const CHANGES_NAMED = 2;
const SHIPPED = shippedLayout();

export type EarlierLayout = {
  /** Null for the built-in layout, which is not stored. */
  id: number | null;
  name: string | null;
  title: string;
  detail: string;
  inUse: boolean;
  layout: Layout;
  /** The first page that differs from the save before it. */
  changedPage: number;
};

/** Saves and discarded drafts, newest first, and last the built-in layout. */
export function useEarlierLayouts(): EarlierLayout[] {
  const { t } = useTranslation("layout");
  const format = useFormat();
  const { tileName } = useNames();
  const history = useAppSelector((state) => state.layout.history);
  const saves = savesOf(history);

  function summary(changes: Change[]): string {
    const named = changes
      .slice(0, CHANGES_NAMED)
      .map((change) =>
        t(`change.${change.kind}`, { tile: "type" in change ? tileName(change.type) : "" }),
      );
    const more = changes.length - named.length;
    return (more > 0 ? [...named, `+${more}`] : named).join(", ");
  }

  function titleOf(entry: KeptLayout): string {
    if (entry.kind === "draft") return t("earlier.draft");
    if (entry === saves[0]) return t("earlier.last");
    return t(entry === saves[1] ? "earlier.beforeThat" : "earlier.older");
  }

  const entries = history.kept.map((entry): EarlierLayout => {
    const { id, name, keptAt, layout } = entry;
    const before = saves.find((save) => save.id < id)?.layout ?? SHIPPED;
    const changed = layout.pages.findIndex(
      (page) => !before.pages.some((old) => samePage(old, page)),
    );
    const parts =
      keptAt === null
        ? [t("earlier.shipped")]
        : [format.dateTime(keptAt), summary(changesBetween(before, layout))];
    return {
      id,
      name,
      title: name ?? (keptAt === null ? t("earlier.builtIn") : titleOf(entry)),
      detail: joined(...parts),
      inUse: id === history.inUse.id,
      layout,
      changedPage: Math.max(0, changed),
    };
  });

  const listed = history.kept.some(
    ({ keptAt, layout }) => keptAt === null && changesBetween(layout, SHIPPED).length === 0,
  );
  const builtIn: EarlierLayout = {
    id: null,
    name: null,
    title: t("earlier.builtIn"),
    detail: t("earlier.shipped"),
    inUse: false,
    layout: SHIPPED,
    changedPage: 0,
  };
  return listed ? entries : [...entries, builtIn];
}
