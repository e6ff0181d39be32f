import { CommanderError } from "commander";
import { DatabaseNotReady } from "./operator/database";
import { EXIT_CODES, program } from "./operator/program";
import { warn } from "./operator/terminal";

// A reader such as `head` may stop early. The work goes on without its report.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});

program.parseAsync().catch((error: Error) => {
  if (error instanceof CommanderError) {
    // Commander has already printed its help or its complaint.
    process.exitCode = error.exitCode === 0 ? 0 : EXIT_CODES.usage;
    return;
  }
  warn([error.message]);
  process.exitCode = error instanceof DatabaseNotReady ? EXIT_CODES.database : EXIT_CODES.refused;
});
