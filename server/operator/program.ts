import { Command, Option } from "commander";
import { migrate } from "../db/migrate";
import { collectPreset, parseBarcode, parseCount, parseReason } from "./arguments";
import { seedFromBundle, writeBundle } from "./bundle";
import { DATE_ORDERS } from "./cells/dates";
import { withDatabase } from "./database";
import { exportCatalogue } from "./export";
import { typedPath } from "./files";
import { TABLE_KINDS } from "./import/headings";
import { importFile } from "./import/import-file";
import type { ImportOptions } from "./import/options";
import { showLog } from "./log";
import { NOTICE_FIELDS, PRODUCT_FIELDS } from "./records";
import { MAX_FILE_BYTES, MAX_ROWS, MEGABYTE } from "./sheets/limits";
import { counted, say, warn } from "./terminal";
import { withdraw } from "./withdraw";

export const EXIT_CODES = { refused: 1, usage: 2, database: 3 } as const;

const OVERVIEW = `
DATABASE_URL names the database.

Exit codes:
  0  done
  ${EXIT_CODES.refused}  refused or failed
  ${EXIT_CODES.usage}  the command was mistyped
  ${EXIT_CODES.database}  PostgreSQL is unreachable or not migrated`;

const IMPORT_GUIDE = `
A sheet with a batch column holds batch notices; any other holds products.

Columns of products:
  ${PRODUCT_FIELDS.join(", ")}
Columns of batch notices:
  ${NOTICE_FIELDS.join(", ")}

Blank cells keep what is stored, markets are merged, and nothing is deleted.
A file may hold up to ${counted(MAX_ROWS, "row")} and ${MAX_FILE_BYTES / MEGABYTE} MB.

Example:
  npm run catalogue -- import register.xlsx --set markets=KE --dry-run`;

// Typed without the "--", the option goes to npm, and the import would be a real one.
const npmTookDryRun = process.env.npm_config_dry_run === "true" || undefined;

const folderOption = new Option("--folder <path>", "where the app's bundled catalogue is")
  .default("assets/catalogue")
  .argParser(typedPath);

export const program: Command = new Command("catalogue")
  .description("Keep Hakika's catalogue of products and batch notices.")
  .addHelpText("after", OVERVIEW)
  .configureOutput({ outputError: (text) => warn(text.trimEnd().split("\n")) })
  .exitOverride();

program
  .command("migrate")
  .description("create or update the tables")
  .action(() =>
    withDatabase(async (pool) => {
      const applied = await migrate(pool);
      say([...applied.map((name) => `Applied ${name}.`), "The tables are up to date."]);
    }),
  );

program
  .command("seed")
  .description("fill a new database from the app's bundled catalogue")
  .addOption(folderOption)
  .action(({ folder }: { folder: string }) => withDatabase((pool) => seedFromBundle(pool, folder)));

program
  .command("import")
  .description("add, change and withdraw products, or add batch notices")
  .argument("<file>", "a CSV or .xlsx file", typedPath)
  .option("--dry-run", "show what would change, and save nothing", npmTookDryRun)
  .option(
    "--set <column=value>",
    "fill a missing column, or its blank cells (repeatable)",
    collectPreset,
  )
  .option("--skip-invalid", "import the sound rows even if others are bad")
  .option("--reinstate", "let the file make withdrawn products active again")
  .addOption(new Option("--dates <order>", "how to read 01/02/2024").choices(DATE_ORDERS))
  .addOption(new Option("--as <kind>", "what the rows are").choices(TABLE_KINDS))
  .option("--sheet <name>", "import only this sheet of a workbook")
  .addHelpText("after", IMPORT_GUIDE)
  .action((file: string, options: ImportOptions) =>
    withDatabase((pool) => importFile(pool, file, options)),
  );

program
  .command("export")
  .description("write the products and batch notices to a workbook")
  .argument("<file.xlsx>", "the workbook to create", typedPath)
  .option("--overwrite", "replace the file if it exists")
  .action((file: string, { overwrite }: { overwrite?: boolean }) =>
    withDatabase((pool) => exportCatalogue(pool, file, overwrite)),
  );

program
  .command("withdraw")
  .description("make every pack of a product show a Warning")
  .argument("<barcode>", "the product's barcode", parseBarcode)
  .requiredOption("--reason <text>", "what shoppers will read (required)", parseReason)
  .action((barcode: string, { reason }: { reason: string }) =>
    withDatabase((pool) => withdraw(pool, barcode, reason)),
  );

program
  .command("log")
  .description("show who changed what, newest first")
  .argument("[barcode]", "only this product and its notices", parseBarcode)
  .option("--limit <count>", "how many changes to show", parseCount, 50)
  .action((barcode: string | undefined, { limit }: { limit: number }) =>
    withDatabase((pool) => showLog(pool, limit, barcode)),
  );

program
  .command("bundle")
  .description("write the app's bundled catalogue, before a release")
  .addOption(folderOption)
  .action(({ folder }: { folder: string }) => withDatabase((pool) => writeBundle(pool, folder)));
