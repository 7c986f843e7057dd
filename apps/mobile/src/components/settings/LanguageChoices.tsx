import { LANGUAGE_NAMES } from "@packages/i18n/languageNames";
import { languageSchema } from "@packages/types/language";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { usePreference } from "@/hooks/usePreference";
import { languagePreference } from "@/store/preferences/appPreferences";
import { settingsIds } from "@/testIds/settings";
import { cn } from "@/theme/cn";
import { Text } from "../common/Text";

export function LanguageChoices() {
  const { t } = useTranslation("settings");
  const [chosen, choose] = usePreference(languagePreference);

  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {[null, ...languageSchema.options].map((language) => (
        <Pressable
          key={language ?? "phone"}
          role="radio"
          aria-checked={language === chosen}
          testID={settingsIds.language(language ?? "phone")}
          onPress={() => choose(language)}
          className={cn(
            "min-h-14 grow basis-2/5 justify-center rounded-2xl border px-4 active:opacity-60",
            language === chosen ? "border-accent bg-accentSoft" : "border-line bg-surface",
          )}
        >
          <Text variant={language === chosen ? "strong" : "body"}>
            {language ? LANGUAGE_NAMES[language] : t("phoneLanguage")}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
