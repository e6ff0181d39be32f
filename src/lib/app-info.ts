import Constants from "expo-constants";
import { Platform } from "react-native";

export const APP_VERSION: string = Constants.expoConfig?.version ?? "";

const contact = process.env.EXPO_PUBLIC_CONTACT_EMAIL;

/** Open Beauty Facts asks apps to name themselves. A browser sets its own. */
export const USER_AGENT: string | undefined =
  Platform.OS === "web" ? undefined : `Hakika/${APP_VERSION}${contact ? ` (${contact})` : ""}`;
