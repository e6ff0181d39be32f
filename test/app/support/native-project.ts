import { execFileSync } from "node:child_process";
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { Platform } from "react-native";

function expo(...words) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const command = [resolve("node_modules/expo/bin/cli"), ...words];
  return execFileSync(process.execPath, command, { env, encoding: "utf8", stdio: "pipe" });
}

/** What app.json and its plugins come to on this platform. */
export const introspect = () =>
  JSON.parse(expo("config", "--type", "introspect", "--json"))._internal.modResults[Platform.OS];

/** Generates the native project from the template inside the expo package, and reads these files. */
export function generate(...files) {
  const folder = mkdtempSync(join(tmpdir(), "hakika-"));
  try {
    for (const name of ["app.json", "package.json"]) copyFileSync(name, join(folder, name));
    for (const name of ["assets", "plugins", "node_modules"])
      symlinkSync(resolve(name), join(folder, name), "junction");
    const template = resolve("node_modules/expo/template.tgz");
    expo("prebuild", folder, "--no-install", "--platform", Platform.OS, "--template", template);
    return files.map((file) => readFileSync(join(folder, Platform.OS, file), "utf8"));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
