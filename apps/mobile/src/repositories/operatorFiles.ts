import { mapApi } from "@/api/mapApi";
import { hazardFileRepository, type ImportResult } from "./hazardFileRepository";

export type FileOutcome = { name: string } & (ImportResult | { error: unknown });

/** Makes the phone's copy of the operator's files match the server. Rejects if that cannot be reached. */
export async function syncOperatorFiles(): Promise<FileOutcome[]> {
  const offered = await mapApi.operatorFiles();
  const held = (await hazardFileRepository.list()).filter(({ origin }) => origin === "server");
  const outcomes: FileOutcome[] = [];
  for (const file of offered) {
    const { kind, name } = file;
    const datedAt = Date.parse(file.modifiedAt);
    const same = held.find(
      (old) => old.kind === kind && old.name === name && old.datedAt === datedAt,
    );
    try {
      const result =
        (same && (await hazardFileRepository.report(same))) ??
        (await hazardFileRepository.save(
          { kind, name, datedAt, origin: "server" },
          await mapApi.operatorFile(file),
        ));
      outcomes.push({ name, ...result });
    } catch (error) {
      outcomes.push({ name, error });
    }
  }
  // A withdrawn file goes only once whatever replaces it has arrived.
  if (
    offered.length > 0 &&
    outcomes.every((outcome) => "entries" in outcome && outcome.entries > 0)
  ) {
    for (const old of held) {
      const kept = offered.some(({ kind, name }) => old.kind === kind && old.name === name);
      if (!kept) await hazardFileRepository.remove(old);
    }
  }
  return outcomes;
}
