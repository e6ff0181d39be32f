import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

// expo-sqlite keeps its files in Documents/SQLite. The Caches folder would not do: iOS empties it.
const EXCLUDE_FROM_BACKUP = `
    var databaseFolder = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var backupPolicy = URLResourceValues()
    backupPolicy.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(backupPolicy)`;

/** Keeps the scan history out of iCloud and computer backups. */
const withoutHistoryBackup: ConfigPlugin = (config) =>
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

export default withoutHistoryBackup;
