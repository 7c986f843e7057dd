import { sameCells } from "@packages/domain/layout/grid";
import { UNIT_CHOICES, type Unit } from "@packages/domain/units/units";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { layoutIds } from "@/testIds/layout";
import { definitionOf } from "../cockpit/tileRegistry";
import { useNames } from "../cockpit/useNames";
import { IconButton } from "../common/IconButton";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { Sheet } from "../common/Sheet";
import { NUDGES } from "./nudges";
import type { TileEditing } from "./useTileEditing";

const NUDGE_ROWS = [
  { title: "place", nudges: NUDGES.slice(0, 4) },
  { title: "size", nudges: NUDGES.slice(4) },
] as const;

export function TileOptionsSheet({
  editing,
  onClose,
}: {
  editing: TileEditing;
  onClose: () => void;
}) {
  const { t } = useTranslation("layout");
  const format = useFormat();
  const { tileName } = useNames();
  const { page, selected } = editing;
  const tile = selected === null ? undefined : page.tiles[selected];
  if (selected === null || !tile) return null;

  const { quantity, optionsForm: OptionsForm } = definitionOf(tile.type) ?? {};
  const units: readonly Unit[] = quantity ? UNIT_CHOICES[quantity] : [];

  return (
    <Sheet title={tileName(tile.type)} onClose={onClose}>
      {quantity && (
        <Section title={t("unit")}>
          <Segmented<Unit | "settings">
            testID={layoutIds.unit}
            choices={["settings", ...units]}
            value={units.find((unit) => unit === tile.unit) ?? "settings"}
            labelOf={(unit) =>
              unit === "settings" ? t("unitFromSettings") : format.unitLabel(unit)
            }
            onChange={(unit) =>
              editing.adjust(selected, { unit: unit === "settings" ? undefined : unit })
            }
          />
        </Section>
      )}
      {OptionsForm && (
        <OptionsForm
          options={tile.options ?? {}}
          onChange={(options) => editing.adjust(selected, { options })}
        />
      )}
      {NUDGE_ROWS.map(({ title, nudges }) => (
        <Section key={title} title={t(title)}>
          <View className="flex-row gap-2">
            {nudges.map(({ name, icon, apply }) => (
              <IconButton
                key={name}
                large
                icon={icon}
                label={t(`nudge.${name}`)}
                disabled={sameCells(tile, apply(tile))}
                onPress={() => editing.place(selected, apply(tile))}
                className="grow border border-edge bg-surface"
                testID={layoutIds.option(name)}
              />
            ))}
          </View>
        </Section>
      ))}
    </Sheet>
  );
}
