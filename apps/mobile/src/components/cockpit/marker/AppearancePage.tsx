import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { exampleSource } from "@/instruments/exampleSource";
import { InstrumentSourceContext } from "@/instruments/source";
import {
  APPEARANCE_RANGES,
  PILOT_SHAPES,
  PUCK_STYLES,
  WING_SHAPES,
} from "@/store/layout/preferences";
import { cockpitIds } from "@/testIds/cockpit";
import { cn } from "@/theme/cn";
import { PAGE_COLUMN, Page } from "../../common/Page";
import { Section } from "../../common/Section";
import { Segmented } from "../../common/Segmented";
import { SliderRow } from "../../common/SliderRow";
import { Measured } from "../Measured";
import { TileView } from "../TileView";
import { Swatches } from "./Swatches";
import { useAppearance } from "./useAppearance";

/** The preview stays in view while the controls scroll. */
export function AppearancePage() {
  const { t } = useTranslation(["cockpit", "common"]);
  const { look, change } = useAppearance();
  const { width, height } = useWindowDimensions();
  const beside = width > height;

  const swatches = (field: "wingColor" | "tipColor" | "pilotColor" | "lineColor") => (
    <Swatches
      value={look[field]}
      onChange={(color) => change({ [field]: color })}
      testID={cockpitIds.appearance(field)}
    />
  );
  const slider = (field: keyof typeof APPEARANCE_RANGES, title: string) => (
    <SliderRow
      title={title}
      shown={look[field] === 0 ? t("common:off") : String(look[field])}
      value={look[field]}
      {...APPEARANCE_RANGES[field]}
      onChange={(value) => change({ [field]: value })}
      testID={cockpitIds.appearance(field)}
    />
  );

  return (
    <Page title={t("look.title")} scroll={false}>
      <View className={cn("flex-1", beside && "flex-row")}>
        <View className={cn("px-4 pb-2", beside ? "w-2/5" : "h-56")}>
          <InstrumentSourceContext value={exampleSource()}>
            <Measured>{(box) => <TileView type="radar" {...box} />}</Measured>
          </InstrumentSourceContext>
        </View>
        <ScrollView className="flex-1" contentContainerClassName={cn(PAGE_COLUMN, "gap-5")}>
          <Section title={t("look.puck")}>
            <Segmented
              choices={PUCK_STYLES}
              value={look.puck}
              labelOf={(shape) => t(`shape.${shape}`)}
              onChange={(puck) => change({ puck })}
              testID={cockpitIds.appearance("puck")}
            />
            {swatches("wingColor")}
            {slider("puckSize", t("look.size"))}
          </Section>
          {look.puck === "wing" && (
            <>
              <Section title={t("look.wing")}>
                <Segmented
                  choices={WING_SHAPES}
                  value={look.wingShape}
                  labelOf={(shape) => t(`shape.${shape}`)}
                  onChange={(wingShape) => change({ wingShape })}
                  testID={cockpitIds.appearance("wingShape")}
                />
              </Section>
              <Section title={t("look.tips")}>{swatches("tipColor")}</Section>
              <Section title={t("look.pilot")}>
                <Segmented
                  choices={PILOT_SHAPES}
                  value={look.pilotShape}
                  labelOf={(shape) => t(`shape.${shape}`)}
                  onChange={(pilotShape) => change({ pilotShape })}
                  testID={cockpitIds.appearance("pilotShape")}
                />
                {look.pilotShape !== "none" && swatches("pilotColor")}
              </Section>
            </>
          )}
          <Section title={t("look.line")}>
            {swatches("lineColor")}
            {slider("lineWidth", t("look.width"))}
            {slider("lineLength", t("look.length"))}
          </Section>
        </ScrollView>
      </View>
    </Page>
  );
}
