// `npm run build`: the real entry for three platforms, and the server.
import { rm } from "node:fs/promises";
import { buildServer } from "./build-server";
import { exportApp } from "./lib/expo-export";
import { runScript } from "./lib/run-script";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

// Over plain HTTP, anyone on the way could change a verdict.
function requireSafeApiUrl(text = ""): string {
  const url = URL.parse(text);
  const isSafe =
    url?.protocol === "https:" ||
    (url?.protocol === "http:" && LOOPBACK_HOSTS.includes(url.hostname));
  if (!isSafe)
    throw new Error("Set EXPO_PUBLIC_API_URL to the API's address: https, or http on loopback.");
  return url.href;
}

runScript(async () => {
  const apiUrl = requireSafeApiUrl(process.env.EXPO_PUBLIC_API_URL);
  for (const platform of ["web", "android", "ios"] as const) {
    console.log(`Building dist/${platform}`);
    exportApp({ platform, outDir: `dist/${platform}`, apiUrl });
  }
  console.log("Building dist/server");
  await rm("dist/server", { recursive: true, force: true });
  await buildServer("dist/server");
});
