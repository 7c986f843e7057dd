import { competitions, members, messages } from "@infra/drizzle/schema/competition";
import { draftSchema } from "@packages/types/messenger";

import { addAccounts } from "./loadRig";
import { callerOf, startTestApi } from "./testApi";
import { createCompetition, textDraft } from "./testCompetition";

/** A server with one competition: its organiser, so many pilots, and one account outside it. */
export async function startField(size: number) {
  const api = await startTestApi();
  const accounts = await addAccounts(api.services, size + 2);
  const [director, outsider, ...pilots] = accounts.map((account) => ({
    ...account,
    call: callerOf(api.url, account.token),
  }));
  if (!director || !outsider) throw new Error("The accounts were not stored.");
  const competition = await createCompetition(director);
  const rows = pilots.map(({ userId }) => ({ userId, competitionId: competition.id }));
  if (size > 0) await api.services.database.db.insert(members).values(rows);
  return { api, director, outsider, pilots, ...competition };
}

/** Written directly, since posting so many would take the rate limit's minutes. */
export async function addMessages(
  { api, id: competitionId, director }: Awaited<ReturnType<typeof startField>>,
  count: number,
): Promise<void> {
  const { db } = api.services.database;
  const rows = Array.from({ length: count }, (_, at) => {
    const draft = draftSchema.parse(textDraft(`Message ${at}`));
    const author = { authorId: director.userId, byOrganiser: true, forOrganisers: false };
    return {
      ...author,
      competitionId,
      id: at + 1,
      draft,
      draftId: draft.draftId,
      sentAt: new Date(),
    };
  });
  while (rows.length > 0) await db.insert(messages).values(rows.splice(0, 1000));
  await db.update(competitions).set({ lastMessageId: count });
}
