import { shippedLayout } from "./builtIns";
import { sameLayout } from "./compare";
import type { Layout } from "./layout";

/** Each limit counts unnamed layouts of its own kind, so a draft never evicts a save. */
export const KEPT_SAVES = 50;
export const KEPT_DRAFTS = 30;
export const MAX_NAME_LENGTH = 60;

export type KeptLayout = {
  id: number;
  /** A draft was never saved, and Restore passes it by. */
  kind: "save" | "draft";
  /** Epoch milliseconds. Null for the layout that the app came with. */
  keptAt: number | null;
  /** A layout with a name is kept for good. */
  name: string | null;
  layout: Layout;
};

/** Where the pilot stands. Undo returns to an earlier one. */
export type Position = {
  /** The save that the cockpit shows, and Restore's cursor. */
  inUse: Pick<KeptLayout, "id" | "layout">;
  /** Unsaved changes, which only the editor shows. */
  draft: Layout | null;
};

export type History = Position & {
  /** Newest first. */
  kept: KeptLayout[];
  nextId: number;
};

/** A history of the layout that the app came with. */
export function firstHistory(id = 1): History {
  const layout = shippedLayout();
  const kept: KeptLayout[] = [{ id, kind: "save", keptAt: null, name: null, layout }];
  return { kept, inUse: { id, layout }, draft: null, nextId: id + 1 };
}

export function editedLayout({ inUse, draft }: Position): Layout {
  return draft ?? inUse.layout;
}

export function savesOf({ kept }: Pick<History, "kept">): KeptLayout[] {
  return kept.filter(({ kind }) => kind === "save");
}

function keep(history: History, kind: KeptLayout["kind"], layout: Layout, now: number): History {
  const newest: KeptLayout = { id: history.nextId, kind, keptAt: now, name: null, layout };
  let room = kind === "save" ? KEPT_SAVES : KEPT_DRAFTS;
  const kept = [newest, ...history.kept].filter(
    (entry) =>
      entry.kind !== kind || entry.name !== null || room-- > 0 || entry.id === history.inUse.id,
  );
  return { ...history, kept, nextId: history.nextId + 1 };
}

/** Lists the unsaved changes, as anything that replaces them must do first. */
export function keepDraft(history: History, now: number): History {
  const { draft } = history;
  if (!draft) return history;
  const newest = history.kept.find(({ kind }) => kind === "draft");
  return newest && sameLayout(newest.layout, draft) ? history : keep(history, "draft", draft, now);
}

export function edit(history: History, layout: Layout): History {
  return { ...history, draft: sameLayout(layout, history.inUse.layout) ? null : layout };
}

export function discardDraft(history: History, now: number): History {
  return { ...keepDraft(history, now), draft: null };
}

/** Makes what the editor shows the newest save, which resets the cursor. */
export function save(history: History, now: number): History {
  const layout = editedLayout(history);
  const [newest] = savesOf(history);
  if (newest && sameLayout(newest.layout, layout)) {
    return { ...history, inUse: { id: newest.id, layout: newest.layout }, draft: null };
  }
  const inUse = { id: history.nextId, layout };
  return { ...keep(history, "save", layout, now), inUse, draft: null };
}

/** Puts another whole layout in use: an import, an earlier one or the built-in one. */
export function replace(history: History, layout: Layout, now: number): History {
  return save(edit(keepDraft(history, now), layout), now);
}

function saveBeforeCursor(history: History): KeptLayout | undefined {
  const { id, layout } = history.inUse;
  return history.kept.find(
    (entry) => entry.id < id && entry.kind === "save" && !sameLayout(entry.layout, layout),
  );
}

export function canRestore(history: History): boolean {
  return history.draft !== null || saveBeforeCursor(history) !== undefined;
}

/** Back to the save in use if there are unsaved changes, and otherwise one save further back. */
export function restore(history: History, now: number): History {
  if (history.draft) return discardDraft(history, now);
  const earlier = saveBeforeCursor(history);
  return earlier ? { ...history, inUse: { id: earlier.id, layout: earlier.layout } } : history;
}

/** A position whose save has since been evicted comes back as unsaved changes. */
export function returnTo(history: History, position: Position): History {
  return history.kept.some(({ id }) => id === position.inUse.id)
    ? { ...history, ...position }
    : edit(history, editedLayout(position));
}

/** A blank name makes it an ordinary entry again. */
export function rename(history: History, id: number, typed: string): History {
  const name = typed.trim().slice(0, MAX_NAME_LENGTH) || null;
  const kept = history.kept.map((entry) => (entry.id === id ? { ...entry, name } : entry));
  return { ...history, kept };
}
