import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function readJsonAsset(moduleId: number): Promise<unknown> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  return JSON.parse(await new File(asset.localUri ?? asset.uri).text());
}
