import { canRestore } from "@packages/domain/layout/history";
import { getFocusedRouteNameFromRoute, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import { useAppSelector } from "@/store/hooks";
import {
  editingCancelled,
  editRedone,
  editUndone,
  layoutRestored,
  layoutSaved,
} from "@/store/layout/layoutSlice";
import { flightScreenOf } from "../fly/flightScreen";

/** The toolbar's commands. Leaving by the system's Back keeps unsaved changes for the next time. */
export function useEditor() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { history, storage, undo, redo } = useAppSelector((state) => state.layout);
  const [saving, setSaving] = useState(false);

  const flying = useAppSelector((state) => state.recording.flight?.kind);

  const leave = useCallback(() => {
    const below = navigation.getState()?.routes.at(-2);
    // After a reload only Home is below, though the pilot came from the instruments.
    const reloaded =
      !below || (below.name === "Home" && getFocusedRouteNameFromRoute(below) !== "settings");
    if (!reloaded) return navigation.goBack();
    const home = { name: "Home" } as const;
    navigation.reset({ routes: flying ? [home, { name: flightScreenOf(flying) }] : [home] });
  }, [navigation, flying]);

  // The editor closes once the save is on disk, and stays open if it failed.
  useEffect(() => {
    if (!saving || storage === "storing") return;
    setSaving(false);
    if (storage === "stored") leave();
  }, [saving, storage, leave]);

  return {
    unsaved: history.draft !== null,
    canUndo: undo.length > 0,
    canRedo: redo.length > 0,
    canRestore: canRestore(history),
    undo: () => dispatch(editUndone()),
    redo: () => dispatch(editRedone()),
    restore: () => dispatch(layoutRestored()),
    save() {
      dispatch(layoutSaved());
      setSaving(true);
    },
    cancel() {
      dispatch(editingCancelled());
      leave();
    },
  };
}
