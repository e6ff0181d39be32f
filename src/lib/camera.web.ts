import { Asset } from "expo-asset";
import { CameraView } from "expo-camera";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";
import type { CameraPlatform } from "@/types/camera";

// Left alone, the decoder fetches itself from a CDN and fails silently offline.
const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

// expo-camera never stops a stream that arrives after its view has gone, and gives no handle on it.
function stopOrphanedStreams(devices: MediaDevices): void {
  const start = devices.getUserMedia.bind(devices);
  devices.getUserMedia = async (constraints) => {
    const view = document.querySelector("video");
    const stream = await start(constraints);
    if (view && !view.isConnected) stream.getTracks().forEach((track) => track.stop());
    return stream;
  };
}

if (navigator.mediaDevices) stopOrphanedStreams(navigator.mediaDevices);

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
