import { Asset } from "expo-asset";
import { CameraView } from "expo-camera";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";
import type { CameraPlatform } from "@/types/camera";

// Left alone, the decoder fetches itself from a CDN and fails silently offline.
const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

export const cameraPlatform: CameraPlatform = {
  async prepare() {
    if (!(await CameraView.isAvailableAsync())) throw new Error("This device has no camera");
    const { prepareZXingModule } = await import("barcode-detector");
    await prepareZXingModule({ overrides, fireImmediately: true });
  },
  openSettings: () => Promise.reject(new Error("A page cannot open the browser's settings")),
  canPromptAgain: false,
  watchPermission(listener) {
    const watch = new AbortController();
    navigator.permissions.query({ name: "camera" }).then(
      (permission) => permission.addEventListener("change", listener, { signal: watch.signal }),
      () => undefined,
    );
    return () => watch.abort();
  },
};
