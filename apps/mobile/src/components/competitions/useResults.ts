import { taskIdSchema } from "@packages/domain/task/task";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { competitionApi } from "@/api/competitionApi";
import { connectionFault } from "@/api/connectionFault";
import { useLoaded } from "@/hooks/useLoaded";
import { useServerCall } from "@/hooks/useServerCall";
import { useRouteParams } from "@/navigation/useRouteParams";
import { resultRepository } from "@/repositories/resultRepository";
import type { Membership } from "./memberPage";
import { refresh } from "./useCompetitionPage";
import { useRefresh } from "./useRefresh";

export function useResults(membership: Membership) {
  const { id, tasks } = membership.competition;
  const userId = membership.user.id;
  const { taskId } = useRouteParams<"Results">();
  const navigation = useNavigation();
  const { run, busy, fault } = useServerCall();

  const loaded = useLoaded(
    useCallback(async () => {
      try {
        const list = await competitionApi.results(id, taskIdSchema.parse(taskId));
        await resultRepository.keep(userId, id, taskId, list);
        return { ...list, offline: false };
      } catch (error) {
        const kept = connectionFault(error) && (await resultRepository.find(userId, taskId));
        if (!kept) throw error;
        return { ...kept, offline: true };
      }
    }, [userId, id, taskId]),
  );

  // The server holds each reply for a moment, which paces this.
  const { data, reload } = loaded;
  useEffect(() => {
    if (data?.judging && !data.offline) reload();
  }, [data, reload]);
  useRefresh(reload);

  const task = tasks.find((each) => each.id === taskId);
  return {
    ...{ task, loaded, busy, fault },
    markTrackless: () =>
      task && run(() => competitionApi.markTrackless(id, task.id, userId).then(loaded.reload)),
    withdraw: () =>
      task &&
      run(async () => {
        await competitionApi.withdraw(id, task.id);
        await refresh(membership);
        navigation.goBack();
      }),
  };
}
