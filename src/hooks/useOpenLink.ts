import { Linking } from "react-native";
import { useAction, type Action } from "./useAction";

/** Only for the app's own fixed addresses. Nothing that was scanned is ever opened. */
export function useOpenLink(): Action<string, unknown> {
  return useAction(
    (url: string) => Linking.openURL(url),
    () => "This device has no app that can open that. Nothing was sent.",
  );
}
