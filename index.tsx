import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Root } from "@/Root";
import { createServices } from "@/services";
import { createRealAdapters } from "@/services/real-adapters";

const services = createServices(createRealAdapters(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <Root services={services} />);
