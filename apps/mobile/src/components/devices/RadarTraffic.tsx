import type { SeenTarget } from "@packages/domain/device/traffic";
import { Circle, G, Path, Text } from "react-native-svg";

import type { RadarView } from "@/components/cockpit/tile/radarView";
import { useFormat } from "@/hooks/useFormat";
import { devicesIds } from "@/testIds/devices";
import { FONTS, useColors } from "@/theme/theme";
import { MOST_LABELS, targetColor, targetLabel, useTargets } from "./useTargets";

const RIM = 18;
const LABEL = { fontFamily: FONTS.bold, fontSize: 13 };

function Blip({ target, view }: { target: SeenTarget; view: RadarView }) {
  const colors = useColors();
  const format = useFormat();
  const color = targetColor(target, colors);
  const [midX, midY] = [view.width / 2, view.height / 2];
  if (!target.position) {
    const radius = (target.distanceM ?? 0) / view.metresPerDp;
    return (
      <Circle
        cx={midX}
        cy={midY}
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={3}
        strokeDasharray="8 6"
      />
    );
  }

  // Beyond the radar's range a target waits, hollow, at the edge in its direction.
  const { x, y } = view.project(target.position);
  const beyond = Math.max(1, Math.abs(x - midX) / (midX - RIM), Math.abs(y - midY) / (midY - RIM));
  const [east, south] = [(x - midX) / beyond, (y - midY) / beyond];
  const shape =
    beyond > 1 ? { fill: colors.surface, stroke: color } : { fill: color, stroke: colors.outline };
  const label = {
    ...LABEL,
    x: east > 0 ? -14 : 14,
    y: 5,
    textAnchor: east > 0 ? "end" : "start",
  } as const;
  const text = targetLabel(target, format);

  return (
    <G transform={`translate(${midX + east} ${midY + south})`} testID={devicesIds.radarTarget}>
      {target.trackDeg === null ? (
        <Circle r={7} strokeWidth={2} {...shape} />
      ) : (
        <Path
          d="M0 -12L9 10L0 5L-9 10Z"
          transform={`rotate(${target.trackDeg - view.upDeg})`}
          strokeWidth={2}
          strokeLinejoin="round"
          {...shape}
        />
      )}
      <Text {...label} stroke={colors.mapGround} strokeWidth={4} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...label} fill={colors.ink}>
        {text}
      </Text>
    </G>
  );
}

export function RadarTraffic({ view }: { view: RadarView }) {
  // Reversed, so that the gravest is drawn on top.
  return useTargets()
    .slice(0, MOST_LABELS)
    .reverse()
    .map((target) => <Blip key={target.address} target={target} view={view} />);
}
