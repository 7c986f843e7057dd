import type { Size, TileOptions } from "@packages/domain/layout/layout";
import type { Quantity } from "@packages/domain/units/units";
import type english from "@packages/i18n/locales/en/index";
import type { LucideIcon } from "lucide-react-native";
import type { ComponentType } from "react";

/** A type needs a name and a description under `tile` in the cockpit's texts. */
export type TileType = keyof (typeof english)["cockpit"]["tile"];

export type TileOptionsProps = { options: TileOptions; onChange: (options: TileOptions) => void };

export type TileDefinition = {
  /** Reads its size and options with `useTile`, and the flight with `useInstrument`. */
  component: ComponentType;
  icon: LucideIcon;
  /** When added from the gallery. Any tile can be resized down to one cell. */
  size: Size;
  group: "flight" | "navigation" | "button";
  /** Lets the pilot override the tile's unit. */
  quantity?: Quantity;
  /** Edits the tile's own options, in the editor's sheet. */
  optionsForm?: ComponentType<TileOptionsProps>;
};

export type TileDefinitions = Partial<Record<TileType, TileDefinition>>;
