import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const METRICS_TRANSPORT =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/** ML Kit, inside expo-camera on Android, finds where to send usage metrics through this service. */
const withoutScannerMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults),
    );
    const removal = { "android:name": METRICS_TRANSPORT, "tools:node": "remove" };
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $["android:name"] !== METRICS_TRANSPORT),
      { $: removal },
    ];
    return mod;
  });

export default withoutScannerMetrics;
