import { BUILT_IN_IDS, builtInPage } from "@packages/domain/layout/builtIns";
import type { Page } from "@packages/domain/layout/layout";
import { useTranslation } from "react-i18next";

import { layoutIds } from "@/testIds/layout";
import { Sheet } from "../common/Sheet";
import { PageRow } from "./PageRow";

type Props = { title: string; onPick: (page: Page) => void; onClose: () => void };

/** The built-in screens, and an empty page. */
export function ScreenSheet({ title, onPick, onClose }: Props) {
  const { t } = useTranslation(["cockpit", "layout"]);
  return (
    <Sheet title={title} onClose={onClose}>
      {BUILT_IN_IDS.map((id) => (
        <PageRow
          key={id}
          page={builtInPage(id)}
          title={t(`screen.${id}.name`)}
          detail={t(`screen.${id}.about`)}
          onPress={() => onPick(builtInPage(id))}
          testID={layoutIds.screen(id)}
        />
      ))}
      <PageRow
        page={{ tiles: [] }}
        title={t("layout:emptyPage")}
        onPress={() => onPick({ tiles: [] })}
        testID={layoutIds.screen("empty")}
      />
    </Sheet>
  );
}
