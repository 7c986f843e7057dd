import { type Cell, cellName } from "@packages/domain/map/cell";
import type { MapStyle } from "@packages/domain/map/styles";
import {
  hotspotsSchema,
  mapSetupSchema,
  type OperatorFile,
  operatorFilesSchema,
} from "@packages/types/map";

import { api } from "./client";

const FILE_TIMEOUT_MS = 120_000;

export const mapApi = {
  provider: async () => mapSetupSchema.parse((await api.get("/maps")).data).provider,

  styleUrl: (style: MapStyle) => api.getUri({ url: `/maps/styles/${style}` }),

  thermals: async (cell: Cell) =>
    hotspotsSchema.parse((await api.get(`/thermals/${cellName(cell)}`)).data),

  operatorFiles: async () => operatorFilesSchema.parse((await api.get("/airspace")).data),

  async operatorFile({ kind, name }: OperatorFile): Promise<Uint8Array> {
    const { data } = await api.get<ArrayBuffer>(`/airspace/${kind}/${encodeURIComponent(name)}`, {
      responseType: "arraybuffer",
      timeout: FILE_TIMEOUT_MS,
    });
    return new Uint8Array(data);
  },
};
