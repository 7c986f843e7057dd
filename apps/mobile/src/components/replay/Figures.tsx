import type { Replay } from "@packages/domain/replay/openReplay";
import { SECOND_MS } from "@packages/domain/time/durations";
import type { XcScore } from "@packages/domain/xc/xcScore";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Section } from "@/components/common/Section";
import { Stat } from "@/components/common/Stat";
import { Text } from "@/components/common/Text";
import { useFormat } from "@/hooks/useFormat";
import { replayIds } from "@/testIds/replay";

type Figure = [id: string, label: string, shown: { value: string; unit?: string }];

const METRES_PER_KM = 1000;
const SOURCES = ["baro", "gnss"] as const;

function Grid({ figures }: { figures: Figure[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(([id, label, { value, unit }]) => (
        <Stat key={id} label={label} value={value} unit={unit} testID={replayIds.stat(id)} />
      ))}
    </View>
  );
}

type Props = { replay: Replay; score: XcScore | null };

export function MainFigures({ replay: { analysis, recording }, score }: Props) {
  const { t } = useTranslation(["replay", "common"]);
  const format = useFormat();
  const { stats, maxClimbMs, maxSinkMs, maxSpeedMs } = recording.summary;
  const airtimeMs = stats.airtime * SECOND_MS;
  const { wind, altitudes } = analysis;
  const windSpeed = format.speed(wind?.speedMs ?? null);
  const circlingPercent = airtimeMs > 0 ? (100 * analysis.circlingMs) / airtimeMs : null;

  const figures: Figure[] = [
    [
      "airtime",
      t("stat.airtime"),
      { value: format.duration(airtimeMs), unit: t("common:span.hours", { value: "" }).trim() },
    ],
    ...SOURCES.map(
      (source): Figure => [
        `max.${source}`,
        t("stat.max", { source: t(`source.${source}`) }),
        format.altitude(altitudes[source]?.max ?? null),
      ],
    ),
    [
      "route",
      score ? t(`xc.${score.kind}`) : t("stat.route"),
      format.distance(score && score.distanceKm * METRES_PER_KM),
    ],
    ["points", t("stat.points"), { value: format.number(score?.points ?? null, 2) }],
    ["thermals", t("list.thermals"), { value: format.number(analysis.thermals.length) }],
    ["bestClimb", t("stat.bestClimb"), format.vario(maxClimbMs)],
    ["meanClimb", t("stat.meanClimb"), format.vario(analysis.thermalClimbMs)],
    ["worstSink", t("stat.worstSink"), format.vario(maxSinkMs)],
    ["circling", t("stat.circling"), { value: format.number(circlingPercent), unit: "%" }],
    [
      "wind",
      t("stat.wind"),
      wind
        ? { ...windSpeed, unit: `${windSpeed.unit} ${format.compassPoint(wind.fromDeg)}` }
        : windSpeed,
    ],
    ["topSpeed", t("stat.topSpeed"), format.speed(maxSpeedMs)],
    ["flown", t("stat.flown"), format.distance(stats.distance * METRES_PER_KM)],
    ["farthest", t("stat.farthest"), format.distance(analysis.farthestFromLaunchM)],
    score?.closing
      ? ["gap", t("stat.gap"), format.distance(score.closing.gapKm * METRES_PER_KM)]
      : ["toLanding", t("stat.toLanding"), format.distance(analysis.launchToLandingM)],
  ];
  if (stats.touches > 0)
    figures.push(["touches", t("stat.touches"), { value: format.number(stats.touches) }]);
  return <Grid figures={figures} />;
}

export function AltitudeFigures({ replay: { analysis, recording } }: { replay: Replay }) {
  const { t } = useTranslation("replay");
  const format = useFormat();
  const figures = SOURCES.flatMap((source) => {
    const range = analysis.altitudes[source];
    if (!range) return [];
    return (["max", "min", "gain"] as const).map(
      (name): Figure => [
        `${source}.${name}`,
        t(`stat.${name}`, { source: t(`source.${source}`) }),
        format.altitude(range[name]),
      ],
    );
  });
  const reasons = SOURCES.flatMap((source) => {
    const status = recording.summary.sources[source];
    const passedOver = source === "baro" && analysis.source === "gnss";
    const reason = status !== "ok" ? status : passedOver ? "partial" : null;
    return reason ? t(`status.${reason}`, { source: t(`source.${source}`) }) : [];
  });

  return (
    <Section title={t("section.altitude")}>
      <Grid figures={figures} />
      <Text variant="caption" className="px-1" testID={replayIds.sources}>
        {[...reasons, analysis.source && t(`uses.${analysis.source}`)].join(" ")}
      </Text>
    </Section>
  );
}
