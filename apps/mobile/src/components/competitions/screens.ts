import type { Screens } from "@/navigation/screen";

export type CompetitionsRoutes = { Competition: { competitionId: string } };

export const competitionsScreens: Screens<CompetitionsRoutes> = {
  Competition: { page: () => null, path: "competition/:competitionId" },
};
