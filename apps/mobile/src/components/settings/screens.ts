import type { Screens } from "@/navigation/screen";
import { LanguagePage } from "./LanguagePage";

export type SettingsRoutes = { Language: undefined };

export const settingsScreens: Screens<SettingsRoutes> = {
  Language: { page: LanguagePage, path: "language" },
};
