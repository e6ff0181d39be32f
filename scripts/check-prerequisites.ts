// Runs before the tests, so that a missing program is one clear line and not a page of failures.
import { chromiumOptions } from "./lib/chromium";
import { runScript } from "./lib/run-script";
import { createScratchDatabase } from "./lib/scratch-database";

runScript(async () => {
  chromiumOptions();
  await (await createScratchDatabase()).drop();
});
