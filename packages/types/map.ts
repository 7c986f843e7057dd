import { hazardKindSchema } from "@packages/domain/hazards/hazardFile";
import { hotspotSchema } from "@packages/domain/hotspot/hotspot";
import { tileProviderSchema } from "@packages/domain/map/styles";
import * as z from "zod";

export const mapSetupSchema = z.object({ provider: tileProviderSchema.nullable() });

export const operatorFilesSchema = z.array(
  z.object({ kind: hazardKindSchema, name: z.string(), modifiedAt: z.iso.datetime() }),
);
export type OperatorFile = z.infer<typeof operatorFilesSchema>[number];

export const hotspotsSchema = z.array(hotspotSchema);
