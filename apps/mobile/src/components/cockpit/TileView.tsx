import type { Tile } from "@packages/domain/layout/layout";
import { UNIT_CHOICES } from "@packages/domain/units/units";
import { memo, useMemo } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { TileFrame } from "./tile/TileFrame";
import { TileMessage } from "./tile/TileMessage";
import { type Box, TileContext } from "./tile/useTile";
import { definitionOf } from "./tileRegistry";
import { useNames } from "./useNames";

type Props = Box &
  Pick<Tile, "type" | "unit" | "options"> & {
    /** Only the card and its name, with no work behind it. */
    resting?: boolean;
  };

function StandIn(props: {
  type: string;
  why?: "unknownTile" | "tileFailed";
  onPress?: () => void;
}) {
  const { t } = useTranslation("cockpit");
  const { tileName } = useNames();
  return (
    <TileFrame label={tileName(props.type)} onPress={props.onPress}>
      {props.why && <TileMessage text={t(props.why)} />}
    </TileFrame>
  );
}

/** One tile of any type. If it throws, the others go on. */
export const TileView = memo(function TileView(props: Props) {
  const { type, options, width, height, resting } = props;
  const definition = definitionOf(type);
  const units = definition?.quantity ? UNIT_CHOICES[definition.quantity] : [];
  const unit = units.find((choice) => choice === props.unit);
  const setting = useMemo(() => ({ width, height, unit, options }), [width, height, unit, options]);

  return (
    <TileContext value={setting}>
      {resting || !definition ? (
        <StandIn type={type} why={resting ? undefined : "unknownTile"} />
      ) : (
        <ErrorBoundary
          key={type}
          fallbackRender={({ resetErrorBoundary }) => (
            <StandIn type={type} why="tileFailed" onPress={resetErrorBoundary} />
          )}
        >
          <definition.component />
        </ErrorBoundary>
      )}
    </TileContext>
  );
});
