import type { LucideIcon } from "lucide-react-native";
import { Pressable, type PressableProps } from "react-native";

import { useIsLive } from "@/instruments/source";
import { cn } from "@/theme/cn";
import { type ColorName, useColors } from "@/theme/theme";
import { TILE_GAP } from "../geometry";
import { TileLabel } from "./TileFrame";
import { useTile } from "./useTile";

type Props = Omit<PressableProps, "children" | "style"> & {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  /** Marks a switch that is on. */
  active?: boolean;
  /** False for a button that also serves in a replay. */
  liveOnly?: boolean;
};

/** A whole tile that is one button. */
export function TileButton(props: Props) {
  const { icon: Icon, label, color = "ink", active, liveOnly = true, ...pressable } = props;
  const { width, height } = useTile();
  const colors = useColors();
  const live = useIsLive();
  const low = height < 56;
  const iconSize = Math.max(20, Math.min(44, height / 3, width / 3));

  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={TILE_GAP / 2}
      {...pressable}
      disabled={pressable.disabled || (liveOnly && !live)}
      className={cn(
        "items-center justify-center gap-1 overflow-hidden rounded-xl border active:opacity-60",
        active ? "border-accent bg-accentSoft" : "border-line bg-surface",
        low && "flex-row gap-2",
      )}
      style={{ width, height }}
    >
      <Icon size={iconSize} color={colors[color]} />
      <TileLabel wraps centred text={label} width={width - (low ? iconSize + 20 : 8)} />
    </Pressable>
  );
}
