import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePreference } from "@/hooks/usePreference";
import { onboardedPreference } from "@/store/preferences/appPreferences";
import { onboardingIds } from "@/testIds/onboarding";
import { SignInForm } from "../account/SignInForm";
import { Button } from "../common/Button";
import { Page } from "../common/Page";
import { Text } from "../common/Text";
import { LanguageChoices } from "../settings/LanguageChoices";
import { PilotChoices } from "../settings/PilotChoices";
import { UnitChoices } from "../settings/UnitChoices";
import { PermissionChoices } from "./PermissionChoices";

const STEPS = ["language", "setup", "permissions", "account"] as const;

export function OnboardingPage() {
  const { t } = useTranslation(["onboarding", "common"]);
  const [, setOnboarded] = usePreference(onboardedPreference);
  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? "account";
  const finish = () => setOnboarded(true);

  return (
    <Page
      key={step}
      alone
      title={index === 0 ? t("title") : t(step)}
      actions={
        <Button
          variant="quiet"
          label={t("common:skip")}
          testID={onboardingIds.skip}
          onPress={finish}
        />
      }
      footer={
        <>
          {index > 0 && (
            <Button
              className="flex-1"
              variant="secondary"
              label={t("common:back")}
              testID={onboardingIds.back}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Button
            className="flex-1"
            variant={step === "account" ? "secondary" : "primary"}
            label={step === "account" ? t("finish") : t("common:continue")}
            testID={onboardingIds.next}
            onPress={step === "account" ? finish : () => setIndex(index + 1)}
          />
        </>
      }
    >
      <Text variant="caption" className="-my-2 px-1">
        {t("step", { step: index + 1, steps: STEPS.length })}
      </Text>
      {step === "language" && (
        <>
          <Text variant="strong" className="px-1">
            {t("language")}
          </Text>
          <LanguageChoices />
        </>
      )}
      {step === "setup" && (
        <>
          <UnitChoices />
          <PilotChoices />
        </>
      )}
      {step === "permissions" && <PermissionChoices />}
      {step === "account" && (
        <>
          <Text className="px-1 text-muted">{t("accountWhy")}</Text>
          <SignInForm onDone={finish} />
        </>
      )}
    </Page>
  );
}
