import { shippedLayout } from "@packages/domain/layout/builtIns";
import { sameLayout } from "@packages/domain/layout/compare";
import { editedLayout, KEPT_DRAFTS, KEPT_SAVES, savesOf } from "@packages/domain/layout/history";
import { readLayout, writeLayout } from "@packages/domain/layout/layoutFile";
import { anyEdit, anyLayout, applyEdit } from "@packages/domain/testing/layouts";
import { switchLanguage } from "@packages/i18n/i18n";
import { configureStore } from "@reduxjs/toolkit";
import fc from "fast-check";
import createSagaMiddleware from "redux-saga";
import { beforeAll, beforeEach, expect, it } from "vitest";

import { openTestDatabase } from "@/testing/testDatabase";
import { alertsSlice } from "../alerts/alertsSlice";
import { layoutReducers, layoutSagas } from ".";
import {
  editingCancelled,
  editUndone,
  layoutEdited,
  layoutRenamed,
  layoutReplaced,
  layoutRestored,
  layoutSaved,
  pageReplaced,
} from "./layoutSlice";

/** Starts the app's layout store on whatever the database holds. */
async function start() {
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: { ...layoutReducers, alerts: alertsSlice.reducer },
    middleware: () => [sagas],
  });
  for (const saga of layoutSagas) sagas.run(saga);
  const app = {
    state: store.getState,
    history: () => store.getState().layout.history,
    shown: () => editedLayout(app.history()),
    async act(...actions) {
      for (const action of actions) store.dispatch(action);
      do await new Promise(setImmediate);
      while (["loading", "storing"].includes(store.getState().layout.storage));
    },
    save: (layout) => app.act(layoutEdited(layout), layoutSaved()),
  };
  await app.act();
  return app;
}

const numbered = (n) => ({
  pages: [{ tiles: [{ type: "clock", x: 0, y: 0, w: 1, h: 1, options: { n } }] }],
});

let connection = null;
beforeAll(() => switchLanguage("en"));
beforeEach(async () => {
  connection = await openTestDatabase();
});

it("restores to the last save, then ever further back, and Save resets the cursor", async () => {
  const app = await start();
  await app.save(numbered(1));
  await app.save(numbered(2));
  await app.act(layoutEdited(numbered(3)));
  for (const expected of [numbered(2), numbered(1), shippedLayout(), shippedLayout()]) {
    await app.act(layoutRestored());
    expect(app.history().inUse.layout).toEqual(expected);
    expect(app.shown()).toEqual(expected);
  }
  await app.save(numbered(4));
  await app.act(layoutRestored());
  expect(app.shown()).toEqual(numbered(2));
});

it("offers to undo a Restore, until the next edit", async () => {
  const app = await start();
  await app.act(layoutEdited(numbered(1)), layoutRestored());
  await app.act(app.state().alerts.notice.offer.action);
  expect(app.shown()).toEqual(numbered(1));
  await app.act(layoutRestored(), layoutEdited(numbered(2)));
  expect(app.state().alerts.notice).toBeNull();
});

it("keeps a named layout for good, and lets no draft evict a save", async () => {
  const app = await start();
  await app.save(numbered(0));
  await app.act(layoutRenamed({ id: app.history().inUse.id, name: " Comp " }));
  for (let n = 1; n <= KEPT_SAVES + 5; n++) await app.save(numbered(n));
  for (let n = 1; n <= KEPT_DRAFTS + 5; n++)
    await app.act(layoutEdited(numbered(-n)), layoutRestored());

  const history = (await start()).history();
  expect(savesOf(history)).toHaveLength(KEPT_SAVES + 1);
  expect(history.kept).toHaveLength(KEPT_SAVES + 1 + KEPT_DRAFTS);
  expect(history.kept.at(-1)).toMatchObject({ name: "Comp", layout: numbered(0) });
});

it("falls back from a damaged layout to the newest good one, and says so once", async () => {
  const app = await start();
  await app.save(numbered(1));
  await app.save(numbered(2));
  connection.sqlite.run("UPDATE kept_layouts SET json = substr(json, 1, 40) WHERE id = 3");

  const again = await start();
  expect(again.shown()).toEqual(numbered(1));
  expect(again.state().alerts.raised).toMatchObject([{ id: "layoutDamaged" }]);
  await again.save(numbered(3));
  const third = await start();
  expect(third.shown()).toEqual(numbered(3));
  expect(third.state().alerts.raised).toEqual([]);

  connection.sqlite.run("UPDATE kept_layouts SET json = ''");
  expect((await start()).shown()).toEqual(shippedLayout());
});

it("stores a save wholly or not at all, shows a failure and catches up", async () => {
  const app = await start();
  await app.save(numbered(1));
  connection.sqlite.run(
    "CREATE TRIGGER full BEFORE INSERT ON layout_position BEGIN SELECT RAISE(ABORT, 'full'); END",
  );
  await app.save(numbered(2));
  expect(app.state().layout.storage).toBe("failed");
  expect(app.state().alerts.notice.text).toMatch(/could not be saved/);
  expect((await start()).history().kept.map(({ layout }) => layout)).toEqual([
    numbered(1),
    shippedLayout(),
  ]);

  connection.sqlite.run("DROP TRIGGER full");
  await app.act(layoutSaved());
  expect((await start()).shown()).toEqual(numbered(2));
});

const anyStep = fc.oneof(
  { weight: 5, arbitrary: fc.record({ edit: anyEdit }) },
  {
    weight: 8,
    arbitrary: fc.record({
      command: fc.constantFrom(
        "save",
        "save",
        "save",
        "restore",
        "restore",
        "undoneRestore",
        "cancel",
        "restart",
      ),
    }),
  },
  fc.record({ imported: anyLayout }),
  fc.record({ pageFrom: anyLayout }),
);

/** The rules as a pilot would state them: a list of saves, a finger on one, and maybe a draft. */
function createModel() {
  const model = {
    saves: [shippedLayout()],
    cursor: 0,
    draft: null,
    discarded: [],
    shown: () => model.draft ?? model.saves[model.cursor],
    edit(layout) {
      model.draft = sameLayout(layout, model.saves[model.cursor]) ? null : layout;
    },
    discard() {
      if (model.draft) model.discarded.unshift(model.draft);
      model.draft = null;
    },
    save(layout) {
      if (!sameLayout(layout, model.saves[0])) model.saves.unshift(layout);
      Object.assign(model, { cursor: 0, draft: null });
    },
    restore() {
      if (model.draft) model.discard();
      else model.cursor = Math.min(model.cursor + 1, model.saves.length - 1);
    },
  };
  return model;
}

it("never loses or damages a layout, whatever the pilot does", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: KEPT_DRAFTS, size: "max" }), async (steps) => {
      connection.sqlite.run("DELETE FROM kept_layouts; DELETE FROM layout_position");
      const model = createModel();
      let app = await start();

      for (const { edit, imported, pageFrom, command } of steps) {
        const before = app.shown();
        if (edit) {
          await app.act(layoutEdited(applyEdit(before, edit)));
          model.edit(applyEdit(before, edit));
        } else if (imported) {
          await app.act(layoutReplaced(readLayout(writeLayout(imported))));
          model.discard();
          model.save(imported);
        } else if (pageFrom) {
          await app.act(pageReplaced({ index: 0, page: pageFrom.pages[0] }));
          model.discard();
          model.edit({ pages: [pageFrom.pages[0], ...before.pages.slice(1)] });
        } else if (command === "save") {
          await app.act(layoutSaved());
          model.save(before);
        } else if (command === "restore") {
          await app.act(layoutRestored());
          model.restore();
        } else if (command === "cancel") {
          await app.act(editingCancelled());
          model.discard();
        } else if (command === "undoneRestore") await app.act(layoutRestored(), editUndone());
        else app = await start();

        expect(sameLayout(readLayout(writeLayout(app.shown())), model.shown())).toBe(true);
        expect(sameLayout(app.history().inUse.layout, model.saves[model.cursor])).toBe(true);
      }

      app = await start();
      const { kept } = app.history();
      for (const layout of [...model.saves, ...model.discarded]) {
        const entry = kept.find((listed) => sameLayout(listed.layout, layout));
        await app.act(layoutReplaced(entry.layout));
        expect(sameLayout(app.history().inUse.layout, layout)).toBe(true);
      }
    }),
    { numRuns: 60 },
  );
});
