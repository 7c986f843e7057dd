import { builtInOf } from "@packages/domain/layout/builtIns";
import type { Page } from "@packages/domain/layout/layout";
import { useTranslation } from "react-i18next";

import { isTileType } from "./tileRegistry";

export function useNames() {
  const { t } = useTranslation("cockpit");
  return {
    tileName: (type: string) => (isTileType(type) ? t(`tile.${type}.name`) : type),
    pageName(page: Page): string {
      const id = builtInOf(page);
      return id ? t(`screen.${id}.name`) : t("ownPage");
    },
  };
}
