import type { CompetitionId } from "@packages/domain/competition/ids";
import type { UserId } from "@packages/domain/live/ids";
import type { Task, TaskId } from "@packages/domain/task/task";
import {
  competitionSchema,
  memberLiveSchema,
  memberSchema,
  type NewCompetition,
  resultListSchema,
} from "@packages/types/competition";

import { api, ONE_TRY } from "./client";

const at = (id: CompetitionId, path = "") => `/competitions/${id}${path}`;

export const competitionApi = {
  create: async (details: NewCompetition) =>
    competitionSchema.parse((await api.post("/competitions", details)).data),
  join: async (code: string) =>
    competitionSchema.parse((await api.post("/competitions/join", { code })).data),
  find: async (id: CompetitionId) => competitionSchema.parse((await api.get(at(id))).data),
  members: async (id: CompetitionId) =>
    memberSchema.array().parse((await api.get(at(id, "/members"))).data),
  addOrganiser: (id: CompetitionId, userId: UserId) => api.put(at(id, `/organisers/${userId}`)),
  removePilot: (id: CompetitionId, userId: UserId) => api.delete(at(id, `/members/${userId}`)),
  liveTokenOf: async (id: CompetitionId, userId: UserId) =>
    memberLiveSchema.parse((await api.get(at(id, `/members/${userId}/live`), ONE_TRY)).data).token,
  leave: (id: CompetitionId) => api.delete(at(id, "/membership")),
  publish: (id: CompetitionId, task: Task) => api.post(at(id, "/tasks"), task),
  withdraw: (id: CompetitionId, taskId: TaskId) => api.delete(at(id, `/tasks/${taskId}`)),
  markTrackless: (id: CompetitionId, taskId: TaskId, userId: UserId) =>
    api.put(at(id, `/tasks/${taskId}/trackless/${userId}`)),
  results: async (id: CompetitionId, taskId: TaskId) =>
    resultListSchema.parse((await api.get(at(id, `/tasks/${taskId}/results?waitSec=2`))).data),
};
