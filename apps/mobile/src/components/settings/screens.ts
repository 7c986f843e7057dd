import type { Screens } from "@/navigation/screen";

export type SettingsRoutes = { Language: undefined };

export const settingsScreens: Screens<SettingsRoutes> = {
  Language: { page: () => null, path: "language" },
};
