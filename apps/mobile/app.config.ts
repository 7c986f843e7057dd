import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { ConfigContext } from "expo/config";

type Reasons = Partial<Record<string, string>>;

/** What iOS shows when it asks. Android words its own questions. */
function usageDescriptions(reasons: Reasons) {
  return {
    NSLocationWhenInUseUsageDescription: reasons.location,
    NSLocationAlwaysAndWhenInUseUsageDescription: reasons.location,
    NSLocationAlwaysUsageDescription: reasons.location,
    NSMotionUsageDescription: reasons.motion,
    NSCameraUsageDescription: reasons.camera,
    NSMicrophoneUsageDescription: reasons.microphone,
    NSBluetoothAlwaysUsageDescription: reasons.bluetooth,
  };
}

/** Adds the languages to app.json. */
export default function withLanguages({ config, projectRoot }: ConfigContext) {
  const folder = join(projectRoot, "../../packages/i18n/locales");
  const read = (file: string) => JSON.parse(readFileSync(join(folder, file), "utf8"));
  const languages = readdirSync(folder).filter((name) => /^[a-z]{2}$/.test(name));
  const english: Reasons = read("en/permissions.json");
  const descriptionsIn = (language: string) =>
    usageDescriptions(
      language === "en" ? english : { ...english, ...read(`${language}/texts.json`).permissions },
    );

  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...descriptionsIn("en") } },
    locales: Object.fromEntries(
      languages.map((language) => [language, { ios: descriptionsIn(language) }]),
    ),
    plugins: [...(config.plugins ?? []), ["expo-localization", { supportedLocales: languages }]],
  };
}
