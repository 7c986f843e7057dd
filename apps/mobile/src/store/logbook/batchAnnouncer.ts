import { announceChange } from "@/db/changes";

const ANNOUNCE_EVERY_MS = 2000;

/** Each announcement reloads the whole list, so a job over many flights makes few of them. */
export function batchAnnouncer(topic: string) {
  let announcedAt = 0;
  let owed = false;

  function flush(): void {
    if (!owed) return;
    owed = false;
    announcedAt = Date.now();
    announceChange(topic);
  }

  function changed(): void {
    owed = true;
    if (Date.now() - announcedAt >= ANNOUNCE_EVERY_MS) flush();
  }

  return { changed, flush };
}
