import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createCatalogueApi } from "@/api/catalogue-api";
import { createOpenBeautyFacts } from "@/api/reference-source";
import bundledProducts from "@/assets/catalogue/products.catalogue";
import bundledVersion from "@/assets/catalogue/version.json";
import { USER_AGENT } from "@/lib/app-info";
import { isOnline } from "@/lib/connection";
import { readJsonAsset } from "@/lib/json-asset";
import { openDatabase } from "@/lib/sqlite";
import type { Adapters } from ".";

export function createRealAdapters(apiUrl: string | undefined): Adapters {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this app was built");
  return {
    catalogueApi: createCatalogueApi(apiUrl),
    referenceSource: createOpenBeautyFacts(USER_AGENT),
    bundledCatalogue: { version: bundledVersion, read: () => readJsonAsset(bundledProducts) },
    storage: AsyncStorage,
    openDatabase: () => openDatabase("hakika.db"),
    isOnline,
    newId: randomUUID,
  };
}
