import { memo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { outlineOf } from "@/theme/markerColors";
import { useAppearance } from "./useAppearance";

// Seen from above and pointing up, in a square from -50 to 50 around the pilot's position.
const WINGS = {
  arc: {
    wing: "M-46 -2Q-40 -34 0 -34Q40 -34 46 -2Q30 -16 0 -16Q-30 -16 -46 -2Z",
    tip: "M46 -2Q43 -20 28 -28L23 -14Q36 -10 46 -2Z",
  },
  slim: {
    wing: "M-47 -10Q-36 -30 0 -30Q36 -30 47 -10Q28 -19 0 -19Q-28 -19 -47 -10Z",
    tip: "M47 -10Q41 -21 28 -26L25 -17Q37 -15 47 -10Z",
  },
  delta: { wing: "M0 -36L46 -2L44 6L0 -6L-44 6L-46 -2Z", tip: "M46 -2L44 6L24 0L28 -15Z" },
};
const PILOTS = {
  round: "M-9 0a9 9 0 1 0 18 0a9 9 0 1 0 -18 0Z",
  pod: "M0 -12Q9 -10 8 2Q6 18 0 28Q-6 18 -8 2Q-9 -10 0 -12Z",
  none: null,
};
const PLAIN = {
  arrow: "M0 -40L28 30L0 16L-28 30Z",
  dot: "M0 -40L15 -13A20 20 0 1 1 -15 -13Z",
};

function Shape({ d, color }: { d: string; color: string }) {
  return (
    <Path d={d} fill={color} stroke={outlineOf(color)} strokeWidth={3.5} strokeLinejoin="round" />
  );
}

/** The pilot's own marker, as designed in Settings. */
export const Puck = memo(function Puck({ size }: { size: number }) {
  const { look } = useAppearance();
  const { wing, tip } = WINGS[look.wingShape];
  const pilot = PILOTS[look.pilotShape];

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {look.puck === "wing" ? (
        <>
          {pilot && <Shape d={pilot} color={look.pilotColor} />}
          <Path d={wing} fill={look.wingColor} />
          <Path d={tip} fill={look.tipColor} />
          <G transform="scale(-1 1)">
            <Path d={tip} fill={look.tipColor} />
          </G>
          <Path
            d={wing}
            fill="none"
            stroke={outlineOf(look.wingColor)}
            strokeWidth={3.5}
            strokeLinejoin="round"
          />
        </>
      ) : (
        <Shape d={PLAIN[look.puck]} color={look.wingColor} />
      )}
    </Svg>
  );
});
