import { MINUTE_MS } from "@packages/domain/time/durations";
import type { LucideIcon } from "lucide-react-native";
import BatteryFull from "lucide-react-native/icons/battery-full";
import BatteryLow from "lucide-react-native/icons/battery-low";
import BatteryMedium from "lucide-react-native/icons/battery-medium";
import Satellite from "lucide-react-native/icons/satellite";
import { type ReactNode, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { useLoaded } from "@/hooks/useLoaded";
import { useNow } from "@/hooks/useNow";
import { useInstrument } from "@/instruments/useInstrument";
import { hasFreshFix, useReading } from "@/instruments/useReading";
import { battery } from "@/platform/battery";
import { cockpitIds } from "@/testIds/cockpit";
import { cn } from "@/theme/cn";
import { useColors } from "@/theme/theme";
import { Text } from "../common/Text";
import { LiveStatus } from "../live/LiveStatus";
import { FinalGlideBanner } from "../tasks/FinalGlideBanner";

const LOW_BATTERY = 0.2;
const FULL_BATTERY = 0.8;
/** Narrower, a status that is no cause for alarm shows only its icon. */
const ROOMY_FROM_WIDTH = 360;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2, tabular: true };

function Status(props: { icon: LucideIcon; text: string; alarming: boolean; testID?: string }) {
  const colors = useColors();
  const roomy = useWindowDimensions().width >= ROOMY_FROM_WIDTH;
  return (
    <View testID={props.testID} className="flex-row items-center gap-1">
      <props.icon size={16} color={props.alarming ? colors.danger : colors.ink} />
      {(roomy || props.alarming) && (
        <Text {...ONE_LINE} className={cn("text-sm", props.alarming && "font-bold text-danger")}>
          {props.text}
        </Text>
      )}
    </View>
  );
}

function RecordingTime({ startedAt }: { startedAt: number }) {
  const { t } = useTranslation("cockpit");
  const format = useFormat();
  const time = useReading(({ fix }, nowT) =>
    format.duration((fix ? nowT : Date.now()) - startedAt, true),
  );
  return (
    <View testID={cockpitIds.recording} className="flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full bg-danger" />
      <Text {...ONE_LINE} className="shrink font-bold text-danger text-sm">
        {t("recording", { time })}
      </Text>
    </View>
  );
}

function RecordingStatus() {
  const { t } = useTranslation("cockpit");
  const flight = useInstrument(({ flight }) => flight);
  return (
    <View className="shrink">
      {flight?.state === "recording" ? (
        <RecordingTime startedAt={flight.startedAt} />
      ) : (
        <Text
          {...ONE_LINE}
          numberOfLines={2}
          testID={flight ? cockpitIds.armed : undefined}
          className="font-bold text-accentInk text-sm leading-4"
        >
          {t(flight ? "armed" : "notRecording")}
        </Text>
      )}
      {flight?.origin === "practice" && (
        <Text {...ONE_LINE} variant="label" className="text-accentInk" testID={cockpitIds.practice}>
          {t("practice")}
        </Text>
      )}
    </View>
  );
}

function Signal() {
  const { t } = useTranslation("cockpit");
  const format = useFormat();
  const shown = useReading((tracker, nowT) => {
    const { fix } = tracker;
    if (!fix) return { text: t("noFix"), alarming: true };
    if (!hasFreshFix(tracker, nowT)) {
      return { text: t("fixAge", { age: format.age(nowT - fix.t) }), alarming: true };
    }
    return { text: format.altitude(fix.accuracyM).text, alarming: false };
  });
  return <Status icon={Satellite} {...shown} testID={cockpitIds.signal} />;
}

function Battery() {
  const { t } = useTranslation("cockpit");
  const { data: level, reload } = useLoaded(battery.level);
  const minute = useNow(MINUTE_MS);
  useEffect(() => void (minute && reload()), [minute, reload]);
  if (typeof level !== "number") return null;
  const low = level <= LOW_BATTERY;
  const icon = low ? BatteryLow : level < FULL_BATTERY ? BatteryMedium : BatteryFull;
  return (
    <Status icon={icon} text={t("percent", { percent: Math.round(100 * level) })} alarming={low} />
  );
}

export function CockpitStatusBar({ middle }: { middle?: ReactNode }) {
  return (
    <View className="min-h-11 flex-row items-center gap-2 px-3">
      <RecordingStatus />
      <Signal />
      <View className="-mx-1 flex-1 flex-row">{middle}</View>
      <LiveStatus />
      <Battery />
      <ErrorBoundary fallback={null}>
        <FinalGlideBanner hasRoom={Boolean(middle)} />
      </ErrorBoundary>
    </View>
  );
}
