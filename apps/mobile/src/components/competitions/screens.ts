import type { Screens } from "@/navigation/screen";
import { GuidePage } from "../guide/GuidePage";
import { MessengerPage } from "../messenger/MessengerPage";
import { SharedLocationPage } from "../messenger/SharedLocationPage";
import { CompetitionPage } from "./CompetitionPage";
import { CreatePage } from "./CreatePage";
import { JoinPage } from "./JoinPage";
import { MembersPage } from "./MembersPage";
import { ResultsPage } from "./ResultsPage";

export type CompetitionsRoutes = Record<
  "Competition" | "Members" | "Messenger",
  { competitionId: string }
> & {
  CreateCompetition: undefined;
  JoinCompetition: { code?: string } | undefined;
  Results: { competitionId: string; taskId: string };
  SharedLocation: { competitionId: string; messageId: string };
  Guide: { list: string };
};

export const competitionsScreens: Screens<CompetitionsRoutes> = {
  CreateCompetition: { page: CreatePage, path: "competition-new" },
  JoinCompetition: { page: JoinPage, path: "join/:code?" },
  Competition: { page: CompetitionPage, path: "competition/:competitionId" },
  Members: { page: MembersPage, path: "competition/:competitionId/members" },
  Results: { page: ResultsPage, path: "competition/:competitionId/results/:taskId" },
  Messenger: { page: MessengerPage, path: "competition/:competitionId/messenger" },
  SharedLocation: {
    page: SharedLocationPage,
    path: "competition/:competitionId/location/:messageId",
    noSwipeBack: true,
  },
  Guide: { page: GuidePage, path: "guide/:list" },
};
