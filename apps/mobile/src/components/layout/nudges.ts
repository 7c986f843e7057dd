import { shifted, stretched } from "@packages/domain/layout/grid";
import type { Cells } from "@packages/domain/layout/layout";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import FoldHorizontal from "lucide-react-native/icons/fold-horizontal";
import FoldVertical from "lucide-react-native/icons/fold-vertical";
import UnfoldHorizontal from "lucide-react-native/icons/unfold-horizontal";
import UnfoldVertical from "lucide-react-native/icons/unfold-vertical";

/** Moves and resizes by one cell, for a screen reader, a keyboard or a thick glove. */
export const NUDGES = [
  { name: "left", icon: ArrowLeft, apply: (cells: Cells) => shifted(cells, -1, 0) },
  { name: "right", icon: ArrowRight, apply: (cells: Cells) => shifted(cells, 1, 0) },
  { name: "up", icon: ArrowUp, apply: (cells: Cells) => shifted(cells, 0, -1) },
  { name: "down", icon: ArrowDown, apply: (cells: Cells) => shifted(cells, 0, 1) },
  { name: "narrower", icon: FoldHorizontal, apply: (cells: Cells) => stretched(cells, -1, 0) },
  { name: "wider", icon: UnfoldHorizontal, apply: (cells: Cells) => stretched(cells, 1, 0) },
  { name: "shorter", icon: FoldVertical, apply: (cells: Cells) => stretched(cells, 0, -1) },
  { name: "taller", icon: UnfoldVertical, apply: (cells: Cells) => stretched(cells, 0, 1) },
] as const;
