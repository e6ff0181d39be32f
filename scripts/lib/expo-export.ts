import { spawnSync } from "node:child_process";

type Platform = "web" | "android" | "ios";

interface Export {
  platform: Platform;
  outDir: string;
  apiUrl: string;
  projectRoot?: string;
}

export function exportApp({ platform, outDir, apiUrl, projectRoot }: Export): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "export", "--platform", platform, "--output-dir", outDir],
    {
      cwd: projectRoot,
      env: {
        ...process.env,
        NODE_ENV: "production",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: apiUrl,
      },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  if (status !== 0) throw new Error(`The ${platform} export failed.`);
}
