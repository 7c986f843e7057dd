import type { CompetitionId } from "@packages/domain/competition/ids";
import type { UserId } from "@packages/domain/live/ids";
import { draftSchema } from "@packages/types/messenger";
import { randomUUID } from "expo-crypto";
import type { z } from "zod";

import { messageRepository } from "@/repositories/messageRepository";

type WithoutId<Draft> = Draft extends unknown ? Omit<Draft, "draftId"> : never;
export type Content = WithoutId<z.input<typeof draftSchema>>;

/** Dispatch `draftStored` afterwards, to have it sent. */
export async function storeDraft(userId: UserId, id: CompetitionId, content: Content) {
  const draft = draftSchema.parse({ ...content, draftId: randomUUID() });
  await messageRepository.addDraft(userId, id, draft);
}
