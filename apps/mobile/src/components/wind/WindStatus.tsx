import CloudOff from "lucide-react-native/icons/cloud-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import ServerOff from "lucide-react-native/icons/server-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { windIds } from "@/testIds/wind";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Pending } from "../common/Pending";
import { ServerSheet } from "../settings/ServerSheet";
import type { Trouble } from "./useProviderTroubles";
import type { Wind } from "./useWind";

type Props = { wind: Wind; troubles: Trouble[] };

/** Above readings that may be out of date, says why. */
export function WindBanner({ wind, troubles }: Props) {
  const { t } = useTranslation("wind");
  const fault = wind.answer?.fault;
  const lines = troubles.filter(({ kind }) => kind !== "off").map(({ text }) => text);
  if (!fault && lines.length === 0) return null;
  return (
    <Banner
      tone="warning"
      testID={windIds.status}
      title={fault ? t(`fault.${fault}`) : undefined}
      text={fault ? t("lastReadings") : lines.join("\n")}
    />
  );
}

/** In place of readings: tells no connection, a provider's trouble and an empty region apart. */
export function NoWind({ wind, troubles, children }: Props & { children?: ReactNode }) {
  const { t } = useTranslation(["wind", "common"]);
  const [editingServer, setEditingServer] = useState(false);
  if (!wind.answer) return <Pending />;

  const { fault } = wind.answer;
  const retry = (
    <Button
      variant="secondary"
      label={t("common:retry")}
      testID={windIds.retry}
      onPress={wind.refresh}
    />
  );
  if (fault) {
    return (
      <EmptyState
        icon={fault === "offline" ? CloudOff : ServerOff}
        title={t(`fault.${fault}`)}
        text={fault === "offline" ? t("common:error.offline") : undefined}
        testID={windIds.status}
      >
        {fault === "noServer" ? (
          <Button label={t("setServer")} onPress={() => setEditingServer(true)} />
        ) : (
          retry
        )}
        {editingServer && <ServerSheet onClose={() => setEditingServer(false)} />}
      </EmptyState>
    );
  }

  const worst = troubles.find(({ kind }) => kind !== "off");
  const others = troubles.filter((trouble) => trouble !== worst).map(({ text }) => text);
  return (
    <EmptyState
      icon={worst ? ServerOff : MapPinOff}
      title={worst?.text ?? t("noStations")}
      text={troubles.length > 0 ? others.join("\n") : t("coverage")}
      testID={windIds.status}
    >
      {children ?? retry}
    </EmptyState>
  );
}
