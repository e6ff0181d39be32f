import type { LaunchOptions } from "@playwright/test";
import which from "which";

const USUAL_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found)
    throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.");
  return found;
}

/** With a Y4M video, Chromium has a camera that shows it. Without one it has no camera at all. */
export function chromiumOptions(cameraVideo?: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: cameraVideo
      ? ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${cameraVideo}`]
      : ["--use-fake-device-for-media-stream=device-count=0"],
  };
}
