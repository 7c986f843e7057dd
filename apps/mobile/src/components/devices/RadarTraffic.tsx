import { type Blip, placeBlips, placeLabels, type RadarFace } from "@packages/domain/device/blips";
import type { SeenTarget } from "@packages/domain/device/traffic";
import { Circle, G, Path, Text } from "react-native-svg";

import { useFormat } from "@/hooks/useFormat";
import { devicesIds } from "@/testIds/devices";
import { FONTS, useColors } from "@/theme/theme";
import type { RadarView } from "../cockpit/tile/radarView";
import { labelSize, MOST_LABELS, PUCK, targetColor, targetLabel } from "./targetLook";
import { useTargets } from "./useTargets";

const MOST_BLIPS = 30;
const LABEL = { fontFamily: FONTS.bold, fontSize: 13, textAnchor: "middle" } as const;
const LABEL_GAP = 14;
const MARKER = { width: 16, height: 16 };

/** Hollow when it waits at the edge. */
function Marker({ x, y, target, beyond, upDeg }: Blip<SeenTarget> & { upDeg: number }) {
  const colors = useColors();
  const color = targetColor(target, colors);
  const shape = beyond
    ? { fill: colors.surface, stroke: color }
    : { fill: color, stroke: colors.outline };
  if (target.trackDeg === null) return <Circle cx={x} cy={y} r={7} strokeWidth={2} {...shape} />;
  return (
    <Path
      d="M0 -12L9 10L0 5L-9 10Z"
      transform={`translate(${x} ${y}) rotate(${target.trackDeg - upDeg})`}
      strokeWidth={2}
      strokeLinejoin="round"
      {...shape}
    />
  );
}

/** Draws around the origin, which is the pilot. */
export function RadarTraffic({ view, face }: { view: RadarView; face: RadarFace }) {
  const colors = useColors();
  const format = useFormat();
  const targets = useTargets();

  const sightings = targets.flatMap((target) =>
    target.position ? [{ target, ...view.project(target.position) }] : [],
  );
  const blips = placeBlips(sightings, face).slice(0, MOST_BLIPS);
  const choices = blips.slice(0, MOST_LABELS).map(({ x, y, target, count }) => {
    const text = targetLabel(target, format) + (count > 1 ? ` ×${count}` : "");
    const size = labelSize(text, LABEL.fontSize);
    const inwards = (x > 0 ? -1 : 1) * (LABEL_GAP + size.width / 2);
    const right = face.hiddenFrom && y > face.hiddenFrom.y ? face.hiddenFrom.x : face.width / 2;
    return [
      { x: x + inwards, y },
      { x: x - inwards, y },
      { x: x + inwards, y: y + (y > 0 ? -1 : 1) * (size.height + 2) },
    ]
      .filter(
        (spot) => spot.x - size.width / 2 > -face.width / 2 && spot.x + size.width / 2 < right,
      )
      .map((spot) => ({ ...spot, ...size, text, address: target.address }));
  });
  const labels = placeLabels(choices, [PUCK, ...blips.map(({ x, y }) => ({ x, y, ...MARKER }))]);

  return (
    <>
      {targets
        .filter(({ position }) => !position)
        .slice(0, MOST_LABELS)
        .map((target) => (
          <Circle
            key={target.address}
            r={(target.distanceM ?? 0) / view.metresPerDp}
            fill="none"
            stroke={targetColor(target, colors)}
            strokeWidth={3}
            strokeDasharray="8 6"
          />
        ))}
      {/* Reversed, so that the gravest is on top. */}
      {[...blips].reverse().map((blip) => (
        <Marker key={blip.target.address} {...blip} upDeg={view.upDeg} />
      ))}
      {labels.map(
        (label) =>
          label && (
            <G
              key={label.address}
              transform={`translate(${label.x} ${label.y + 5})`}
              testID={devicesIds.radarTarget}
            >
              <Text {...LABEL} stroke={colors.mapGround} strokeWidth={4} strokeLinejoin="round">
                {label.text}
              </Text>
              <Text {...LABEL} fill={colors.ink}>
                {label.text}
              </Text>
            </G>
          ),
      )}
    </>
  );
}
