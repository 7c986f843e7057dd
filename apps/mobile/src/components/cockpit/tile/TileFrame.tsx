import { type ReactNode, useMemo } from "react";
import { Pressable, Text, View } from "react-native";

import { cn } from "@/theme/cn";
import { widthEms } from "./fitText";
import { TileBodyContext, useTile } from "./useTile";

const TONES = {
  plain: "border-line bg-surface",
  good: "border-good bg-goodSoft",
  warning: "border-accent bg-accentSoft",
  danger: "border-danger bg-dangerSoft",
};

const BORDER = 1;
const LABEL_HEIGHT = 14;
/** Below this height, a footer would take the room that the value needs. */
const FOOTER_FROM_HEIGHT = 72;

export type TileFrameProps = {
  label: string;
  /** A small line at the foot. In a low, wide tile it joins the label. */
  footer?: string;
  footerFromHeight?: number;
  tone?: keyof typeof TONES;
  /** The content fills the whole card, with the label over it: for a drawing. */
  bleed?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

/** A tile's card. Its content learns the room that is left from `useTileBody`. */
export function TileFrame(props: TileFrameProps) {
  const { label, footer, tone = "plain", bleed, onPress, children } = props;
  const { width, height } = useTile();
  const padX = width < 100 ? 6 : 10;
  const padY = height < FOOTER_FROM_HEIGHT ? 2 : 5;
  const footerBelow = Boolean(footer) && height >= (props.footerFromHeight ?? FOOTER_FROM_HEIGHT);
  const textWidth = width - 2 * (BORDER + padX);
  const textHeight = 2 * padY + LABEL_HEIGHT * (footerBelow ? 2 : 1);

  const bodyWidth = bleed ? width - 2 * BORDER : textWidth;
  const bodyHeight = Math.max(0, height - 2 * BORDER - (bleed ? 0 : textHeight));
  const body = useMemo(() => ({ width: bodyWidth, height: bodyHeight }), [bodyWidth, bodyHeight]);

  const frame = cn("justify-between overflow-hidden rounded-xl border", TONES[tone]);
  const style = { width, height, paddingHorizontal: padX, paddingVertical: padY };
  const heading = footer && !footerBelow && width > 150 ? `${label} · ${footer}` : label;
  const content = (
    <TileBodyContext value={body}>
      {bleed && <View className="absolute inset-0">{children}</View>}
      <TileLabel text={heading} width={textWidth} />
      {!bleed && <View style={body}>{children}</View>}
      {footer && footerBelow ? <TileLabel text={footer} width={textWidth} /> : null}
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

/** Small capitals that shrink a little before they are cut. */
export function TileLabel({ text, width }: { text: string; width: number }) {
  const fitting = width / (widthEms(text.toUpperCase()) * 0.94 || 1);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      className="font-semibold text-muted uppercase"
      style={{
        fontSize: Math.max(9, Math.min(11.5, fitting)),
        lineHeight: LABEL_HEIGHT,
        letterSpacing: 0.3,
        maxWidth: width,
        pointerEvents: "none",
      }}
    >
      {text}
    </Text>
  );
}
