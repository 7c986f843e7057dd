import { canRestore } from "@packages/domain/layout/history";
import { useNavigation } from "@react-navigation/native";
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

/** The toolbar's commands. Leaving by the system's Back keeps unsaved changes for the next time. */
export function useEditor() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { history, storage, undo, redo } = useAppSelector((state) => state.layout);
  const [saving, setSaving] = useState(false);

  const leave = useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Home")),
    [navigation],
  );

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
