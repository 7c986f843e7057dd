import { useTranslation } from "react-i18next";

import { usePreference } from "@/hooks/usePreference";
import {
  GLIDER_TYPES,
  gliderNamePreference,
  gliderTypePreference,
  pilotNamePreference,
} from "@/store/preferences/appPreferences";
import { settingsIds } from "@/testIds/settings";
import { Card } from "../common/Card";
import { Input } from "../common/Input";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";

const MAX_NAME_LENGTH = 50;

export function PilotChoices() {
  const { t } = useTranslation("settings");
  const [gliderType, setGliderType] = usePreference(gliderTypePreference);
  const [pilotName, setPilotName] = usePreference(pilotNamePreference);
  const [gliderName, setGliderName] = usePreference(gliderNamePreference);

  return (
    <Section title={t("pilot")}>
      <Card className="gap-3 p-3">
        <Segmented
          choices={GLIDER_TYPES}
          value={gliderType}
          labelOf={(type) => t(type)}
          onChange={setGliderType}
          testID={settingsIds.gliderType}
        />
        <Input
          label={t("gliderName")}
          value={gliderName}
          onChangeText={setGliderName}
          maxLength={MAX_NAME_LENGTH}
        />
        <Input
          label={t("pilotName")}
          value={pilotName}
          onChangeText={setPilotName}
          maxLength={MAX_NAME_LENGTH}
          autoComplete="name"
          testID={settingsIds.pilotName}
        />
      </Card>
    </Section>
  );
}
