import { AppState } from "react-native";

export function isInForeground(): boolean {
  return AppState.currentState !== "background" && AppState.currentState !== "inactive";
}

export function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function onForeground(listener: () => void): () => void {
  return onAppStateChange(() => isInForeground() && listener());
}
