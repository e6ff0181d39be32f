import { join } from "node:path";
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

// expo-sqlite keeps its files in Documents/SQLite. The Caches folder would not do: iOS empties it.
const EXCLUDE_FROM_BACKUP = `
    var databaseFolder = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var backupPolicy = URLResourceValues()
    backupPolicy.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(backupPolicy)`;

const RULES_NAME = "data_extraction_rules";
const EXCLUDE_ALL = {
  exclude: ["root", "file", "database", "sharedpref"].map((domain) => ({
    $: { domain, path: "." },
  })),
};

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      tag: "hakika-history-backup",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

// From Android 12, `allowBackup: false` no longer stops a transfer from phone to phone.
const withAndroidRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": EXCLUDE_ALL, "device-transfer": EXCLUDE_ALL },
        },
      });
      return mod;
    },
  ]);

const withAndroidRulesInUse: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });

/** Keeps the scan history out of backups, and out of transfers to another phone. */
const withoutHistoryBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withIosExclusion, withAndroidRules, withAndroidRulesInUse]);

export default withoutHistoryBackup;
