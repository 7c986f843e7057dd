import { AppState } from "react-native";

/** False with the screen off or another app in front. iOS's passing `inactive` counts as seen. */
export function isAppVisible(): boolean {
  return AppState.currentState !== "background";
}

export function watchVisibility(onChange: (visible: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) =>
    onChange(state !== "background"),
  );
  return () => subscription.remove();
}
