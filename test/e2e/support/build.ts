import { chromiumOptions } from "../../../scripts/lib/chromium";
import { exportApp } from "../../../scripts/lib/expo-export";
import { createScratchDatabase } from "../../../scripts/lib/scratch-database";

export const BUILD = "dist/e2e";

/** Nothing listens here: each browser maps this address to a server of its own. */
export const API_URL = "http://127.0.0.1:4952";

export default async function build() {
  // A missing Chromium or PostgreSQL fails once, in its own words, before the long export.
  chromiumOptions();
  await (await createScratchDatabase()).drop();

  exportApp({ platform: "web", outDir: BUILD, apiUrl: API_URL });
}
