import Bluetooth from "lucide-react-native/icons/bluetooth";
import { useTranslation } from "react-i18next";

import { system } from "@/platform/system";
import { devicesIds } from "@/testIds/devices";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Page } from "../common/Page";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { DeviceCard } from "./DeviceCard";
import { useDevicesPage } from "./useDevicesPage";

export function DevicesPage() {
  const { t } = useTranslation(["devices", "common", "settings"]);
  const { state, paired, scanning, found, toggleScan, pair, prefer, forget } = useDevicesPage();
  const [, ...otherVarios] = paired.filter(({ type }) => type === "vario");

  return (
    <Page
      title={t("settings:devices")}
      footer={
        <Button
          className="flex-1"
          variant={scanning ? "secondary" : "primary"}
          label={t(scanning ? "stopScan" : "scan")}
          disabled={state === "unavailable"}
          onPress={toggleScan}
          testID={devicesIds.scan}
        />
      }
    >
      {state && state !== "on" && (
        <Banner tone="warning" text={t(`bluetooth.${state}`)} testID={devicesIds.bluetooth(state)}>
          {state === "denied" && system.openAppSettings && (
            <Button
              variant="secondary"
              label={t("common:openSettings")}
              onPress={system.openAppSettings}
            />
          )}
        </Banner>
      )}
      {(scanning || found.length > 0) && (
        <Section title={t(scanning ? "searching" : "nearby")}>
          {found.map((device) => (
            <Row
              key={device.id}
              icon={Bluetooth}
              title={device.name || device.id}
              detail={t("pair")}
              onPress={() => pair(device)}
              testID={devicesIds.found}
            />
          ))}
        </Section>
      )}
      {paired.map((device) => (
        <DeviceCard
          key={device.id}
          device={device}
          onPrefer={otherVarios.includes(device) ? () => prefer(device.id) : undefined}
          onForget={() => forget(device.id)}
        />
      ))}
      {paired.length + found.length === 0 && (
        <EmptyState icon={Bluetooth} title={t("empty")} text={t("emptyHint")} />
      )}
    </Page>
  );
}
