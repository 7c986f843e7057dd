import { useDispatch } from "react-redux";

import { TileFrame } from "@/components/cockpit/tile/TileFrame";
import { TileValue } from "@/components/cockpit/tile/TileValue";
import { useTile } from "@/components/cockpit/tile/useTile";
import { useIsLive } from "@/instruments/source";
import { altimeterToggled } from "@/store/altitude/altitudeSlice";

export type AltitudeFace = {
  label: string;
  /** Qualifies the reference: the QNH, or why there is no figure. */
  note?: string;
  value: string;
  unit?: string;
};

const ONE_LINE_FROM_WIDTH = 150;

/** The frame of every altitude tile: in flight, a tap opens the altimeter. */
export function AltitudeTile({ label, note, value, unit }: AltitudeFace) {
  const dispatch = useDispatch();
  const live = useIsLive();
  const oneLine = useTile().width >= ONE_LINE_FROM_WIDTH;
  return (
    <TileFrame
      label={note && oneLine ? `${label} · ${note}` : label}
      footer={oneLine ? undefined : note}
      onPress={live ? () => dispatch(altimeterToggled(true)) : undefined}
    >
      <TileValue value={value} unit={unit} />
    </TileFrame>
  );
}
