import type { Screens } from "@/navigation/screen";
import { StationPage } from "./StationPage";
import { WeatherPage } from "./WeatherPage";
import { WindSettingsPage } from "./WindSettingsPage";

export type WindRoutes = {
  Weather: undefined;
  WindStation: { id: string };
  WindSettings: undefined;
};

export const windScreens: Screens<WindRoutes> = {
  Weather: { page: WeatherPage, path: "weather" },
  WindStation: { page: StationPage, path: "weather/:id" },
  WindSettings: { page: WindSettingsPage, path: "wind-warning" },
};
