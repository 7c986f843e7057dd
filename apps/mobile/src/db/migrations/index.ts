import { preferencesTables } from "./001_preferences";
import { flightsTables } from "./002_flights";
import { logbookTables } from "./003_logbook";
import { layoutsTables } from "./004_layouts";
import { windTables } from "./005_wind";
import { liveTables } from "./006_live";
import { mapsTables } from "./007_maps";
import { tasksTables } from "./008_tasks";
import { competitionsTables } from "./009_competitions";
import { sentTitleColumn } from "./010_sentTitle";

/** In order. A released migration never changes: add another. */
export const MIGRATIONS: readonly string[] = [
  preferencesTables,
  flightsTables,
  logbookTables,
  layoutsTables,
  windTables,
  liveTables,
  mapsTables,
  tasksTables,
  competitionsTables,
  sentTitleColumn,
];
