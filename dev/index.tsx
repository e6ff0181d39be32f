import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Root } from "@/Root";
import { createServices } from "@/services";
import { createRealAdapters } from "@/services/real-adapters";
import { referenceStandIn } from "./reference-stand-in";

// A phone finds the API on the computer that it loaded the app from.
const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? location.hostname;
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace("127.0.0.1", host);

const services = createServices({
  ...createRealAdapters(apiUrl),
  referenceSource: referenceStandIn,
});

registerRootComponent(() => <Root services={services} />);
