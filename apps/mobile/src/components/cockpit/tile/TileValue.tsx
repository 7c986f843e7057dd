import type { ReactNode } from "react";
import { Text, View } from "react-native";

import { DASHES } from "@/format/format";
import { type ColorName, FONTS, useColors } from "@/theme/theme";
import { fitValue, UNIT_GAP, widthEms } from "./fitText";
import { useTileBody } from "./useTile";

const LARGEST_DASHES = 40;
const SYMBOL_EMS = 0.66;
const SYMBOL_GAP_EMS = 0.1;

type TileValueProps = {
  value: string;
  unit?: string;
  /** Draws a square symbol before the figure, such as an arrow. */
  symbol?: (size: number, color: string) => ReactNode;
  color?: ColorName;
  testID?: string;
};

/** A figure that grows to fill its `TileFrame`. Dashes carry no unit. */
export function TileValue({ value, symbol, color = "ink", testID, ...props }: TileValueProps) {
  const body = useTileBody();
  const colors = useColors();
  const unit = value === DASHES ? "" : (props.unit ?? "");
  const ems = Math.max(widthEms(value), 1.2) + (symbol ? SYMBOL_EMS + SYMBOL_GAP_EMS : 0);
  const { unitSize, unitBelow, ...fit } = fitValue(body, ems, unit);
  const fontSize = value === DASHES ? Math.min(fit.fontSize, LARGEST_DASHES) : fit.fontSize;

  return (
    <View
      className="justify-center"
      style={{ height: body.height, alignItems: unitBelow ? "center" : "flex-start" }}
    >
      <View style={{ flexDirection: "row", alignItems: "center", gap: fontSize * SYMBOL_GAP_EMS }}>
        {symbol?.(Math.round(fontSize * SYMBOL_EMS), colors[color])}
        <View style={{ flexDirection: "row", alignItems: "baseline", gap: UNIT_GAP }}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            testID={testID}
            style={{
              color: colors[color],
              fontFamily: FONTS.bold,
              fontVariant: ["tabular-nums"],
              fontSize,
              // A shorter line would clip the digits on iOS; margins take back the spare height.
              lineHeight: fontSize * 1.26,
              marginVertical: fontSize * -0.17,
            }}
          >
            {value}
          </Text>
          {!unitBelow && <UnitText unit={unit} size={unitSize} />}
        </View>
      </View>
      {unitBelow && <UnitText unit={unit} size={unitSize} />}
    </View>
  );
}

function UnitText({ unit, size }: { unit: string; size: number }) {
  if (!unit) return null;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className="font-medium text-muted"
      style={{ fontSize: size, lineHeight: size * 1.2 }}
    >
      {unit}
    </Text>
  );
}
