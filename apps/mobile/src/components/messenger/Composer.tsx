import { MAX_MESSAGE_LENGTH } from "@packages/types/messenger";
import Car from "lucide-react-native/icons/car";
import MapPin from "lucide-react-native/icons/map-pin";
import Send from "lucide-react-native/icons/send";
import Siren from "lucide-react-native/icons/siren";
import TimerReset from "lucide-react-native/icons/timer-reset";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { messengerIds as ids } from "@/testIds/competitions";
import { Button } from "../common/Button";
import { Input } from "../common/Input";
import type { Membership } from "../competitions/memberPage";
import { ComposerAction } from "./ComposerAction";
import { DriverSheet, ReopenSheet } from "./PostSheets";
import { useComposer } from "./useMessenger";

export function Composer(membership: Membership) {
  const { competition, organiser, user } = membership;
  const { t } = useTranslation("competitions");
  const composer = useComposer(membership);
  const { text, urgent } = composer;
  const [sheet, setSheet] = useState<"driver" | "reopen" | null>(null);
  const inSheet = { post: composer.post, onClose: () => setSheet(null) };

  return (
    <View className="flex-1 gap-2">
      <View className="flex-row gap-1">
        {organiser && (
          <ComposerAction
            on={urgent}
            icon={Siren}
            label={t("messenger.urgent")}
            testID={ids.urgent}
            onPress={() => composer.setUrgent(!urgent)}
          />
        )}
        {organiser && competition.tasks.length > 0 && (
          <ComposerAction
            icon={TimerReset}
            label={t("messenger.reopen")}
            testID={ids.reopen}
            onPress={() => setSheet("reopen")}
          />
        )}
        <ComposerAction
          icon={MapPin}
          label={t("messenger.sendLocation")}
          busy={composer.locating}
          testID={ids.location}
          onPress={composer.sendLocation}
        />
        <ComposerAction
          icon={Car}
          label={t("messenger.driverCard")}
          testID={ids.driverCard}
          onPress={() => setSheet("driver")}
        />
      </View>
      <View className="flex-row items-end gap-2">
        <Input
          label={t(urgent ? "messenger.urgent" : "messenger.message")}
          value={text}
          onChangeText={composer.setText}
          onSubmitEditing={composer.send}
          maxLength={MAX_MESSAGE_LENGTH}
          returnKeyType="send"
          className="flex-1"
          testID={ids.text}
        />
        <Button
          variant={urgent ? "dangerSolid" : "primary"}
          icon={urgent ? Siren : Send}
          label={t("messenger.send")}
          disabled={!text.trim()}
          testID={ids.send}
          onPress={composer.send}
        />
      </View>
      {sheet === "driver" && <DriverSheet {...inSheet} name={user.displayName} />}
      {sheet === "reopen" && <ReopenSheet {...inSheet} tasks={competition.tasks} />}
    </View>
  );
}
