import { useTranslation } from "react-i18next";

import { manualIds } from "@/testIds/manual";
import { TILES } from "../cockpit/tileRegistry";
import { Row } from "../common/Row";
import { Section } from "../common/Section";

export function TileList() {
  const { t } = useTranslation(["manual", "cockpit"]);
  return (
    <Section title={t("allTiles")}>
      {TILES.map(({ type, icon }) => (
        <Row
          key={type}
          icon={icon}
          title={t(`cockpit:tile.${type}.name`)}
          detail={t(`cockpit:tile.${type}.about`)}
          testID={manualIds.tile(type)}
        />
      ))}
    </Section>
  );
}
