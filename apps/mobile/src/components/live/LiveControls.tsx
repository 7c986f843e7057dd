import { LIVE_MODES } from "@packages/domain/live/visibility";
import Share from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { liveIds as ids } from "@/testIds/live";
import { SignInForm } from "../account/SignInForm";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { Text } from "../common/Text";
import { useLiveControls } from "./useLiveControls";

/** In Settings and in the cockpit. `children` go below the personal link. */
export function LiveControls({ children }: { children?: ReactNode }) {
  const { t } = useTranslation(["live", "common"]);
  const { mode, setMode, held, queued, refused, liftHold, personalLink, flightLink, share } =
    useLiveControls();

  if (!mode || !personalLink) {
    return (
      <>
        <Text className="text-muted">{t("needsAccount")}</Text>
        <SignInForm />
      </>
    );
  }
  return (
    <>
      {refused && <Banner tone="warning" text={t("refused")} />}
      {queued && <Banner tone="warning" text={t("queued")} testID={ids.queued} />}
      {held && (
        <Banner tone="warning" text={t("held")}>
          <Button large label={t("continue")} onPress={liftHold} testID={ids.continue} />
        </Banner>
      )}
      <View className="gap-2">
        <Segmented
          choices={LIVE_MODES}
          value={mode}
          labelOf={(choice) => t(`mode.${choice}`)}
          onChange={setMode}
          testID={ids.mode}
        />
        <Text variant="caption" className="px-1">
          {t(`modeHint.${mode}`)}
        </Text>
      </View>
      {mode === "public" && flightLink && (
        <Button
          large
          variant="secondary"
          icon={Share}
          label={t("link.shareFlight")}
          onPress={() => share(flightLink)}
        />
      )}
      <Section title={t("link.personal")}>
        <Card className="gap-3">
          <Text selectable className="text-sm" testID={ids.link}>
            {personalLink}
          </Text>
          <Text variant="caption">{t("link.personalHint")}</Text>
          <Button
            variant="secondary"
            icon={Share}
            label={t("common:share")}
            onPress={() => share(personalLink)}
            testID={ids.share}
          />
        </Card>
        {children}
      </Section>
    </>
  );
}
