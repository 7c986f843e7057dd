import { readTask } from "@packages/domain/task/readTask";
import { MAX_NAME_LENGTH, type Task, taskIdSchema } from "@packages/domain/task/task";
import type { PickedFile } from "@packages/platform/files";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useNotice } from "@/hooks/useNotice";
import { useRouteParams } from "@/navigation/useRouteParams";
import { openedFile } from "@/platform/openedFile";
import { saveTask } from "@/repositories/taskRepository";
import { activeTaskPreference } from "@/store/tasks/taskPreferences";
import { refusalText, textOfFile, textOfLink } from "./taskSources";

function parse(text: string, source: Task["source"]): Task {
  return readTask(text, { id: taskIdSchema.parse(randomUUID()), source }, Date.now());
}

async function fromFile(file: PickedFile): Promise<Task> {
  const task = parse(await textOfFile(file), "file");
  const name = /^(.+)\.xctsk$/i.exec(file.name)?.[1]?.slice(0, MAX_NAME_LENGTH).trim();
  return name ? { ...task, name } : task;
}

async function fromText(text: string, source: Task["source"]): Promise<Task> {
  return parse(await textOfLink(text), source);
}

async function fromOpening(text: string): Promise<Task> {
  const file = openedFile(text);
  return file ? fromFile(file) : fromText(text, "link");
}

export function useTaskImport() {
  const { t } = useTranslation(["tasks", "common"]);
  const navigation = useNavigation();
  const notify = useNotice();
  const dispatch = useDispatch();
  const { text: opening, toFly } = useRouteParams<"TaskImport">() ?? {};
  const [state, setState] = useState<{ task?: Task; error?: string; busy?: boolean }>({});
  const newest = useRef<Promise<Task>>(null);

  const show = useCallback((loading: Promise<Task>) => {
    newest.current = loading;
    setState({ busy: true });
    loading
      .then(
        (task) => ({ task }),
        (error) => ({ error: refusalText(error) }),
      )
      .then((outcome) => newest.current === loading && setState(outcome));
  }, []);

  useEffect(() => {
    if (opening) show(fromOpening(opening));
  }, [opening, show]);

  async function save(task: Task): Promise<void> {
    try {
      await saveTask(task);
    } catch {
      return notify(t("common:error.save"));
    }
    const choice = activeTaskPreference.set(task.id);
    if (toFly && navigation.canGoBack()) {
      dispatch(choice);
      return navigation.goBack();
    }
    notify(t("saved"), { label: t("activate"), action: choice });
    navigation.navigate("Home", { screen: "tasks" }, { pop: true });
  }

  return {
    ...state,
    save,
    discard: () => setState({}),
    scanned: (text: string) => show(fromText(text, "qr")),
    pasted: (text: string) => show(fromText(text, "link")),
    picked: (file: PickedFile) => show(fromFile(file)),
  };
}
