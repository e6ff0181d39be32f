import { existsSync, readFileSync } from "node:fs";
import { packages } from "../../package-lock.json";
import { generate, introspect } from "./support/native-project";

const { manifest } = introspect().manifest;
const [application] = manifest.application;

const attributes = (elements) => elements.map(({ $ }) => $);

// The build merges in the manifest of every library that has one.
const permissionsOfLibraries = () =>
  Object.keys(packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => file.startsWith("node_modules") && existsSync(file))
    .flatMap((file) => readFileSync(file, "utf8").match(/<uses-permission[^>]*>/g) ?? [])
    .map((element) => /android:name="(.*?)"/.exec(element)[1]);

test("four permissions are left once the libraries' own are merged in", () => {
  const own = attributes(manifest["uses-permission"]);
  const merged = new Set([...own.map((each) => each["android:name"]), ...permissionsOfLibraries()]);
  for (const each of own) if (each["tools:node"] === "remove") merged.delete(each["android:name"]);

  expect([...merged].sort()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
});

test("nothing goes into a backup, or over to another phone", () => {
  expect(application.$["android:allowBackup"]).toBe("false");

  const resource = application.$["android:dataExtractionRules"].slice(1);
  const [rules] = generate(`app/src/main/res/${resource}.xml`);
  for (const way of ["cloud-backup", "device-transfer"]) {
    const section = rules.split(way)[1];
    expect(section).toContain('<exclude domain="file" path="."/>');
    expect(section).toContain('<exclude domain="database" path="."/>');
  }
});

test("the service that ML Kit sends its metrics through is removed", () => {
  expect(manifest.$["xmlns:tools"]).toBe("http://schemas.android.com/tools");
  expect(attributes(application.service)).toEqual([
    {
      "android:name": "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
      "tools:node": "remove",
    },
  ]);
});

test("a phone with no camera, or no autofocus, can still install the app", () => {
  expect(attributes(manifest["uses-feature"])).toEqual([
    { "android:name": "android.hardware.camera", "android:required": "false" },
    { "android:name": "android.hardware.camera.autofocus", "android:required": "false" },
  ]);
});
