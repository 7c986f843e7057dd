import { SIDE_VIEW_M, SIDE_VIEW_STEP_M } from "@packages/domain/hazards/sideView";
import { useTranslation } from "react-i18next";
import Svg, { Circle, Line, Path, Polygon } from "react-native-svg";

import { useFormat } from "@/hooks/useFormat";
import { usePreference } from "@/hooks/usePreference";
import { zoneColoringPreference } from "@/store/maps/mapsPreferences";
import { airspaceIds } from "@/testIds/maps";
import { TERRAIN_COLOR, zoneColor } from "@/theme/airspace";
import { useColors } from "@/theme/theme";
import { TileFrame } from "../cockpit/tile/TileFrame";
import { TileMessage } from "../cockpit/tile/TileMessage";
import { useTileBody } from "../cockpit/tile/useTile";
import { HeightScale } from "./HeightScale";
import { type SideView, useSideView } from "./useSideView";

const PILOT_X = 8;
const HEADROOM_M = 600;
/** The scale moves in steps, so that the picture stands still while the pilot climbs. */
const SCALE_STEP_M = 250;

function Profile({ ground, slices, altM, glideRatio }: SideView) {
  const { width, height } = useTileBody();
  const colors = useColors();
  const [coloring] = usePreference(zoneColoringPreference);
  const heights = [...ground, altM].filter((metres) => metres !== null);
  const lowM = (Math.floor(Math.min(...heights) / SCALE_STEP_M) - 1) * SCALE_STEP_M;
  const highM = Math.ceil((Math.max(...heights) + HEADROOM_M) / SCALE_STEP_M) * SCALE_STEP_M;
  const x = (aheadM: number) => PILOT_X + (aheadM / SIDE_VIEW_M) * (width - PILOT_X);
  const y = (metres: number) => height * (1 - (metres - lowM) / (highM - lowM));
  const at = (aheadM: number, metres: number) =>
    `${x(aheadM)},${Math.max(-4, Math.min(height + 4, y(metres)))}`;

  // A void leaves a gap.
  const land = ground.map((metres, step) => {
    if (metres === null) return "";
    const aheadM = step * SIDE_VIEW_STEP_M;
    const start = (ground[step - 1] ?? null) === null ? `M${at(aheadM, -Infinity)}` : "";
    const end = (ground[step + 1] ?? null) === null ? `L${at(aheadM, -Infinity)}Z` : "";
    return `${start}L${at(aheadM, metres)}${end}`;
  });

  return (
    <Svg width={width} height={height} testID={airspaceIds.sideView}>
      {slices.map(({ zone, active, edge }) => (
        <Polygon
          key={zone.id + edge[0]?.aheadM}
          points={[
            ...edge.map(({ aheadM, ceilingM }) => at(aheadM, ceilingM)),
            ...edge.map(({ aheadM, floorM }) => at(aheadM, floorM)).reverse(),
          ].join(" ")}
          fill={zoneColor(zone, coloring)}
          fillOpacity={active ? 0.25 : 0}
          stroke={zoneColor(zone, coloring)}
          strokeWidth={active ? 2 : 1}
        />
      ))}
      <Path d={land.join("")} fill={TERRAIN_COLOR} stroke={colors.ink} />
      <HeightScale lowM={lowM} highM={highM} />
      {altM !== null && glideRatio !== null && (
        <Line
          x1={x(0)}
          y1={y(altM)}
          x2={width}
          y2={y(altM - SIDE_VIEW_M / glideRatio)}
          stroke={colors.ink}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      )}
      {altM !== null && (
        <Circle
          cx={x(0)}
          cy={y(altM)}
          r={6}
          fill={colors.accent}
          stroke={colors.ink}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

export function SideViewTile() {
  const { t } = useTranslation(["cockpit", "airspace"]);
  const format = useFormat();
  const view = useSideView();
  const drawn = typeof view === "object";
  const name = t("tile.sideView.name");
  return (
    <TileFrame fullWidth label={drawn ? `${name} · ${format.distance(SIDE_VIEW_M).text}` : name}>
      {drawn && <Profile {...view} />}
      {view === "noTerrain" && <TileMessage text={t("airspace:noTerrain")} />}
      {view === "noFix" && <TileMessage text={t("airspace:noPosition")} />}
    </TileFrame>
  );
}
