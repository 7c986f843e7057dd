import { withPage } from "@packages/domain/layout/arrange";
import {
  discardDraft,
  edit,
  editedLayout,
  firstHistory,
  type History,
  keepDraft,
  type Position,
  rename,
  replace,
  restore,
  returnTo,
  save,
} from "@packages/domain/layout/history";
import type { Layout, Page } from "@packages/domain/layout/layout";
import { createAction, createReducer, original } from "@reduxjs/toolkit";

const UNDO_STEPS = 100;

type LayoutState = {
  history: History;
  /** Where the history stands with the database. */
  storage: "loading" | "storing" | "stored" | "failed";
  undo: Position[];
  redo: Position[];
  /** The page that the cockpit and the editor show. It may be past the last. */
  pageIndex: number;
};

function timed<Value = void>(type: string) {
  return createAction(type, (value: Value) => ({ payload: { value, now: Date.now() } }));
}

export const layoutsLoaded = createAction<History>("layout/loaded");
export const storageChanged = createAction<LayoutState["storage"]>("layout/storageChanged");
export const pageShown = createAction<number>("layout/pageShown");
export const layoutEdited = createAction<Layout>("layout/edited");
export const pageReplaced = timed<{ index: number; page: Page }>("layout/pageReplaced");
export const layoutReplaced = timed<Layout>("layout/replaced");
export const layoutRestored = timed("layout/restored");
export const layoutSaved = timed("layout/saved");
export const editingCancelled = timed("layout/editingCancelled");
export const layoutRenamed = createAction<{ id: number; name: string }>("layout/renamed");
export const editUndone = createAction("layout/undone");
export const editRedone = createAction("layout/redone");

const positionOf = ({ inUse, draft }: History): Position => ({ inUse, draft });

function changed(state: LayoutState, history: History): LayoutState {
  return { ...state, history, storage: "storing" };
}

function undoable(state: LayoutState, history: History): LayoutState {
  const undo = [positionOf(state.history), ...state.undo].slice(0, UNDO_STEPS);
  return { ...changed(state, history), undo, redo: [] };
}

function finished(state: LayoutState, history: History): LayoutState {
  return { ...changed(state, history), undo: [], redo: [] };
}

function stepped(state: LayoutState, from: "undo" | "redo", to: "undo" | "redo"): LayoutState {
  const [position, ...rest] = state[from];
  if (!position) return state;
  return {
    ...changed(state, returnTo(state.history, position)),
    [from]: rest,
    [to]: [positionOf(state.history), ...state[to]],
  };
}

/** The history's functions are pure and compare by identity, so they get no Immer draft. */
function pure<Payload>(reduce: (state: LayoutState, payload: Payload) => LayoutState) {
  return (state: LayoutState, { payload }: { payload: Payload }) =>
    reduce(original(state) ?? state, payload);
}

const initialState: LayoutState = {
  history: firstHistory(),
  storage: "loading",
  undo: [],
  redo: [],
  pageIndex: 0,
};

export const layoutReducer = createReducer(initialState, (builder) =>
  builder
    .addCase(
      layoutsLoaded,
      pure((state, history) => ({ ...state, history, storage: "stored" })),
    )
    .addCase(
      storageChanged,
      pure((state, storage) => ({ ...state, storage })),
    )
    .addCase(
      pageShown,
      pure((state, pageIndex) => ({ ...state, pageIndex })),
    )
    .addCase(
      layoutEdited,
      pure((state, layout) => undoable(state, edit(state.history, layout))),
    )
    .addCase(
      pageReplaced,
      pure((state, { value: { index, page }, now }) => {
        const layout = withPage(editedLayout(state.history), index, page);
        return {
          ...undoable(state, edit(keepDraft(state.history, now), layout)),
          pageIndex: index,
        };
      }),
    )
    .addCase(
      layoutReplaced,
      pure((state, { value, now }) => undoable(state, replace(state.history, value, now))),
    )
    .addCase(
      layoutRestored,
      pure((state, { now }) => undoable(state, restore(state.history, now))),
    )
    .addCase(
      layoutSaved,
      pure((state, { now }) => finished(state, save(state.history, now))),
    )
    .addCase(
      editingCancelled,
      pure((state, { now }) => finished(state, discardDraft(state.history, now))),
    )
    .addCase(
      layoutRenamed,
      pure((state, { id, name }) => changed(state, rename(state.history, id, name))),
    )
    .addCase(
      editUndone,
      pure((state) => stepped(state, "undo", "redo")),
    )
    .addCase(
      editRedone,
      pure((state) => stepped(state, "redo", "undo")),
    ),
);
