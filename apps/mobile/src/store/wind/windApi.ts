import type { Bounds } from "@packages/domain/geo/bounds";
import { placeName } from "@packages/domain/wind/placeName";
import { wholeDegrees } from "@packages/domain/wind/requestBox";
import type { StationId } from "@packages/domain/wind/station";
import {
  feedHealthReplySchema,
  windHistoryReplySchema,
  windReplySchema,
} from "@packages/types/wind";
import type { AxiosRequestConfig } from "axios";

import { api } from "@/api/client";

export async function fetchStations(box: Bounds, config?: AxiosRequestConfig) {
  const { data } = await api.get(`/wind?bbox=${wholeDegrees(box)}`, config);
  return windReplySchema
    .parse(data)
    .map((station) => ({ ...station, name: placeName(station.name) }));
}

export async function fetchHistory(id: StationId) {
  return windHistoryReplySchema.parse((await api.get(`/wind/${id}/history`)).data);
}

export async function fetchFeedHealth() {
  return feedHealthReplySchema.parse((await api.get("/wind/feeds")).data);
}
