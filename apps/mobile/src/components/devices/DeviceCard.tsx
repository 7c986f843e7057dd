import type { PairedDevice } from "@packages/domain/device/pairedDevice";
import { targetsAt } from "@packages/domain/device/traffic";
import { SECOND_MS } from "@packages/domain/time/durations";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/store/hooks";
import { devicesIds } from "@/testIds/devices";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { DeleteButton } from "../common/DeleteButton";
import { Stat } from "../common/Stat";
import { Text } from "../common/Text";
import { GlassesChoices } from "./GlassesChoices";

const PERCENT = "%";
const VOLTS = "V";

type Props = { device: PairedDevice; onPrefer?: () => void; onForget: () => void };

export function DeviceCard({ device, onPrefer, onForget }: Props) {
  const { t } = useTranslation("devices");
  const format = useFormat();
  const now = useNow(SECOND_MS);
  const status = useAppSelector((state) => state.devices.status[device.id]);
  const heard = useAppSelector((state) => targetsAt(state.devices.traffic, now).length);
  const seenT = status?.heardT ?? (status?.connected ? now : device.lastSeen);
  const { hpa, climbMs, trafficT, batteryPercent, batteryVolts } = status?.connected ? status : {};

  return (
    <Card className="gap-3" testID={devicesIds.paired}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{device.name}</Text>
          <Text variant="caption">
            {joined(
              device.type && t(`type.${device.type}`),
              seenT && t("lastSeen", { age: format.age(now - seenT) }),
              status?.dropped && t("dropped", { lines: status.dropped }),
            )}
          </Text>
        </View>
        <Badge
          accent={status?.connected}
          label={t(status?.connected ? "connected" : "searching")}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {hpa !== undefined && (
          <Stat label={t("pressure")} {...format.pressure(hpa, { decimals: 2 })} />
        )}
        {climbMs !== undefined && <Stat label={t("value.vario")} {...format.vario(climbMs)} />}
        {trafficT !== undefined && <Stat label={t("aircraft")} value={format.number(heard)} />}
        {batteryPercent !== undefined ? (
          <Stat label={t("battery")} value={format.number(batteryPercent)} unit={PERCENT} />
        ) : (
          batteryVolts !== undefined && (
            <Stat label={t("battery")} value={format.number(batteryVolts, 2)} unit={VOLTS} />
          )
        )}
      </View>
      {device.type === "glasses" && <GlassesChoices />}
      <View className="flex-row flex-wrap justify-end gap-3">
        <DeleteButton label={t("forget")} onDelete={onForget} testID={devicesIds.forget} />
        {onPrefer && (
          <Button
            variant="secondary"
            label={t("prefer")}
            onPress={onPrefer}
            testID={devicesIds.prefer}
          />
        )}
      </View>
    </Card>
  );
}
