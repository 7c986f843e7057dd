import { readyForCapitals } from "@packages/i18n/i18n";
import { memo, type ReactNode, useMemo } from "react";
import { Pressable, Text, View } from "react-native";

import { cn } from "@/theme/cn";
import { widthEms } from "./fitText";
import { TileBodyContext, useTile } from "./useTile";

export const TILE_TONES = {
  plain: "border-line bg-surface",
  good: "border-good bg-goodSoft",
  warning: "border-accent bg-accentSoft",
  danger: "border-danger bg-dangerSoft",
};

const BORDER = 1;
const LABEL_SIZE = { min: 8.5, max: 11.5 };
const LABEL_HEIGHT = 14;
/** Below this height, a footer would take the room that the value needs. */
const FOOTER_FROM_HEIGHT = 72;
/** A strip this low, as in landscape, has its label beside the value. */
const BESIDE_BELOW_HEIGHT = 52;
/** So has a higher one that is this many times as wide as high. */
const BESIDE_FROM_ASPECT = 5;
const LABEL_SHARE = 0.42;
const WIDEST_LABEL = 220;

type TileFrameProps = {
  label: string;
  /** A small line at the foot. In a low, wide tile it joins the label. */
  footer?: string;
  footerFromHeight?: number;
  tone?: keyof typeof TILE_TONES;
  /** The content fills the whole card, with the label over it: for a drawing. */
  bleed?: boolean;
  /** The content needs the whole width, so the label stays above it unless the tile is a strip. */
  fullWidth?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

/** A tile's card. Its content learns the room that is left from `useTileBody`. */
export function TileFrame(props: TileFrameProps) {
  const { label, footer, tone = "plain", bleed, onPress, children } = props;
  const { width, height } = useTile();
  const padX = width < 100 ? 6 : 10;
  const padY = height < FOOTER_FROM_HEIGHT ? 2 : 5;
  const inner = { width: width - 2 * (BORDER + padX), height: height - 2 * (BORDER + padY) };
  const isStrip = height < BESIDE_BELOW_HEIGHT && width > 2.5 * height;
  const beside = !bleed && (isStrip || (!props.fullWidth && width > BESIDE_FROM_ASPECT * height));
  const ownLine = beside || height >= (props.footerFromHeight ?? FOOTER_FROM_HEIGHT);
  const heading = footer && !ownLine && width > 150 ? `${label} · ${footer}` : label;
  const lines = footer && ownLine ? 2 : 1;
  const labelWidth = beside
    ? Math.min(WIDEST_LABEL, Math.round(inner.width * LABEL_SHARE))
    : inner.width;

  const room = beside
    ? { width: inner.width - labelWidth - padX, height: inner.height }
    : { width: inner.width, height: Math.max(0, inner.height - lines * LABEL_HEIGHT) };
  const bodyWidth = bleed ? width - 2 * BORDER : room.width;
  const bodyHeight = bleed ? height - 2 * BORDER : room.height;
  const body = useMemo(() => ({ width: bodyWidth, height: bodyHeight }), [bodyWidth, bodyHeight]);

  const frame = cn(
    "justify-between overflow-hidden rounded-xl border",
    beside && "flex-row items-center",
    TILE_TONES[tone],
  );
  const style = { width, height, paddingHorizontal: padX, paddingVertical: padY };
  const foot = footer && ownLine ? <TileLabel text={footer} width={labelWidth} /> : null;
  const content = (
    <TileBodyContext value={body}>
      {bleed && <View className="absolute inset-0">{children}</View>}
      <View pointerEvents="none">
        <TileLabel
          text={heading}
          width={labelWidth}
          wraps={beside && !foot && inner.height >= 2 * LABEL_HEIGHT - 2}
        />
        {beside && foot}
      </View>
      {!bleed && <View style={body}>{children}</View>}
      {!beside && foot}
    </TileBodyContext>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={cn(frame, "active:opacity-60")}
      style={style}
    >
      {content}
    </Pressable>
  ) : (
    <View className={frame} style={style}>
      {content}
    </View>
  );
}

type LabelProps = { text: string; width: number; wraps?: boolean; centred?: boolean };

/** Small capitals that shrink a little before they are cut. */
export const TileLabel = memo(function TileLabel({ text, width, wraps, centred }: LabelProps) {
  const unbroken = wraps ? text.toUpperCase().split(" ") : [text.toUpperCase()];
  const fitting = width / (Math.max(...unbroken.map(widthEms)) || 1);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={wraps ? 2 : 1}
      className="font-semibold text-muted uppercase"
      style={{
        fontSize: Math.max(LABEL_SIZE.min, Math.min(LABEL_SIZE.max, fitting)),
        lineHeight: LABEL_HEIGHT,
        letterSpacing: fitting > LABEL_SIZE.max ? 0.3 : 0,
        maxWidth: width,
        textAlign: centred ? "center" : "left",
      }}
    >
      {readyForCapitals(text)}
    </Text>
  );
});
