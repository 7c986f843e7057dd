import { RADIANS_PER_DEGREE } from "@packages/domain/geo/sphere";
import { strengthOf } from "@packages/domain/wind/conditions";
import { ROSE_SECTORS, windRose } from "@packages/domain/wind/history";
import type { WindReading } from "@packages/domain/wind/station";
import { useTranslation } from "react-i18next";
import Svg, { Circle, Path, Text as SvgText } from "react-native-svg";

import { useFormat } from "@/hooks/useFormat";
import { windIds } from "@/testIds/wind";
import { FONTS, useColors } from "@/theme/theme";
import { WIND_COLORS } from "@/theme/wind";
import { Card } from "../common/Card";
import { Text } from "../common/Text";

const RADIUS = 80;
const HALF_SIDE = RADIUS + 24;
const SECTOR_DEG = 360 / ROSE_SECTORS;

function polar(deg: number, radius: number) {
  const angle = deg * RADIANS_PER_DEGREE;
  return { x: HALF_SIDE + radius * Math.sin(angle), y: HALF_SIDE - radius * Math.cos(angle) };
}

function petalPath(sector: number, radius: number): string {
  const from = polar((sector - 0.5) * SECTOR_DEG, radius);
  const to = polar((sector + 0.5) * SECTOR_DEG, radius);
  return `M${HALF_SIDE} ${HALF_SIDE}L${from.x} ${from.y}A${radius} ${radius} 0 0 1 ${to.x} ${to.y}Z`;
}

/** A petal's area is how often the wind came from there, and its colour the strongest reading. */
export function WindRose({ readings }: { readings: WindReading[] }) {
  const { t } = useTranslation("wind");
  const colors = useColors();
  const format = useFormat();
  const petals = windRose(readings);
  const largestShare = Math.max(...petals.map(({ share }) => share));

  return (
    <Card testID={windIds.rose} className="items-center gap-1">
      <Svg width={2 * HALF_SIDE} height={2 * HALF_SIDE}>
        {[RADIUS / 2, RADIUS].map((r) => (
          <Circle key={r} cx={HALF_SIDE} cy={HALF_SIDE} r={r} fill="none" stroke={colors.edge} />
        ))}
        {petals.map(({ sector, share, strongest }) => (
          <Path
            key={sector}
            d={petalPath(sector, RADIUS * Math.sqrt(share / largestShare))}
            fill={WIND_COLORS[strengthOf(strongest)]}
            stroke={colors.outline}
            strokeLinejoin="round"
          />
        ))}
        {[0, 90, 180, 270].map((deg) => (
          <SvgText
            key={deg}
            {...polar(deg, RADIUS + 13)}
            dy={5}
            textAnchor="middle"
            fill={colors.ink}
            fontFamily={FONTS.semibold}
            fontSize={14}
          >
            {format.compassPoint(deg)}
          </SvgText>
        ))}
      </Svg>
      <Text variant="caption" className="text-center">
        {t("roseHint")}
      </Text>
    </Card>
  );
}
