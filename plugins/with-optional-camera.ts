import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"];

/** Google Play takes the camera permission as a need for these, and would hide the app without them. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest["uses-feature"] = [
      ...(manifest["uses-feature"] ?? []).filter(({ $ }) => !FEATURES.includes($["android:name"])),
      ...FEATURES.map((name) => ({
        $: { "android:name": name, "android:required": "false" as const },
      })),
    ];
    return mod;
  });

export default withOptionalCamera;
