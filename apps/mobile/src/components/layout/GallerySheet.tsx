import type { Size } from "@packages/domain/layout/layout";
import { useTranslation } from "react-i18next";

import { layoutIds } from "@/testIds/layout";
import { TILES } from "../cockpit/tileRegistry";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Sheet } from "../common/Sheet";

const GROUPS = ["flight", "navigation", "button"] as const;

type Props = { onPick: (type: string, size: Size) => void; onClose: () => void };

export function GallerySheet({ onPick, onClose }: Props) {
  const { t } = useTranslation(["layout", "cockpit"]);
  return (
    <Sheet title={t("addTile")} onClose={onClose}>
      {GROUPS.map((shown) => (
        <Section key={shown} title={t(`group.${shown}`)}>
          {TILES.filter(({ group }) => group === shown).map(({ type, icon, size }) => (
            <Row
              key={type}
              icon={icon}
              title={t(`cockpit:tile.${type}.name`)}
              detail={t(`cockpit:tile.${type}.about`)}
              trailing={null}
              testID={layoutIds.gallery(type)}
              onPress={() => {
                onPick(type, size);
                onClose();
              }}
            />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}
