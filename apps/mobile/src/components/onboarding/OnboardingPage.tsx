import { useTranslation } from "react-i18next";

import { usePreference } from "@/hooks/usePreference";
import { onboardedPreference } from "@/store/preferences/appPreferences";
import { Button } from "../common/Button";

export function OnboardingPage() {
  const { t } = useTranslation();
  const [, setOnboarded] = usePreference(onboardedPreference);
  return <Button label={t("skip")} testID="onboarding.skip" onPress={() => setOnboarded(true)} />;
}
