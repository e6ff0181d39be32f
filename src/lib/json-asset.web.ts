import { Asset } from "expo-asset";

export async function readJsonAsset(moduleId: number): Promise<unknown> {
  return (await fetch(Asset.fromModule(moduleId).uri)).json();
}
