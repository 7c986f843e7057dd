import { joinLink } from "@packages/domain/competition/joinCode";
import type { Task, TaskId } from "@packages/domain/task/task";
import { isDatedFor, taskOnDayOf } from "@packages/domain/task/taskDay";
import { DAY_MS } from "@packages/domain/time/durations";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { competitionApi } from "@/api/competitionApi";
import { useNotice } from "@/hooks/useNotice";
import { useServerCall } from "@/hooks/useServerCall";
import { linkSharing } from "@/platform/linkSharing";
import { competitionRepository } from "@/repositories/competitionRepository";
import type { Membership } from "./memberPage";

export const TASK_DAYS = ["today", "tomorrow"] as const;

/** For after the pilot's own change, which should show without waiting for the socket. */
export async function refresh({ user, competition }: Membership): Promise<void> {
  await competitionRepository.keep(user.id, await competitionApi.find(competition.id));
}

export function useCompetitionPage(membership: Membership) {
  const { competition, server, user } = membership;
  const { t } = useTranslation(["competitions", "live"]);
  const navigation = useNavigation();
  const notify = useNotice();
  const { run, busy, fault } = useServerCall({ 409: t("lastOrganiser") });
  const [day, setDay] = useState<(typeof TASK_DAYS)[number]>("today");

  return {
    day,
    setDay,
    busy,
    fault,

    async share() {
      const outcome = await linkSharing.share(joinLink(server, competition.code));
      if (outcome === "copied") notify(t("live:link.copied"));
    },

    /** A published task, edited in the Local list and published for its own day, is corrected. */
    async publish(task: Task, originalId: TaskId) {
      const dayT = Date.now() + TASK_DAYS.indexOf(day) * DAY_MS;
      const dated = taskOnDayOf({ ...task, anyDay: true }, dayT);
      const corrected = competition.tasks.find(
        (each) => each.id === originalId && isDatedFor(each, dayT),
      );
      const id = corrected?.id ?? task.id;
      await competitionApi.publish(competition.id, { ...dated, id, anyDay: false });
      await refresh(membership);
    },

    leave: () =>
      run(async () => {
        await competitionApi.leave(competition.id);
        navigation.navigate("Home", { screen: "tasks" }, { pop: true });
        await competitionRepository.forget(user.id, competition.id);
      }),
  };
}
