import type { Pool, PoolClient } from "pg";
import { readVersion } from "../../db/editions";
import { asOnlyEditor, saveNotices, saveProducts } from "../store";
import { counted, say, warn } from "../terminal";
import { applyEntries } from "./apply";
import type { Outcome } from "./change";
import { entriesOf, type Entry } from "./entry";
import { TABLE_KINDS, type TableKind } from "./headings";
import type { ImportOptions } from "./options";
import { noticeReaders, planNotices } from "./plan-notices";
import { planProduct } from "./plan-product";
import { readTables } from "./read-tables";
import { countOutcomes, listOutcomes, listProblems } from "./report";
import { checkCaptions } from "./withdrawal-signs";

// Products go first, so that a workbook can bring a product together with its notices.
async function applyAll(
  client: PoolClient,
  entries: Entry[],
  { reinstate, dates }: ImportOptions,
): Promise<Record<TableKind, Outcome[]>> {
  const ofKind = (kind: TableKind): Entry[] => entries.filter(({ table }) => table.kind === kind);
  const readers = noticeReaders(ofKind("notices"), dates);
  return {
    products: await applyEntries(client, ofKind("products"), {
      plan: (barcode, rows, stored) => planProduct(barcode, rows, stored, reinstate),
      save: saveProducts,
    }),
    notices: await applyEntries(client, ofKind("notices"), {
      plan: (barcode, rows, stored) => planNotices(barcode, rows, stored, readers),
      save: saveNotices,
    }),
  };
}

export async function importFile(pool: Pool, path: string, options: ImportOptions): Promise<void> {
  const tables = await readTables(path, options);
  const entriesByTable = tables.map(entriesOf);
  entriesByTable.forEach(checkCaptions);
  const entries = entriesByTable.flat();

  // A dry run or a faulty file is written too, then undone, so that the database has its say.
  const { outcomes, refused, isRejected, before, after } = await asOnlyEditor(
    pool,
    async (client) => {
      const before = await readVersion(client);
      await client.query("SAVEPOINT untouched");
      const outcomes = await applyAll(client, entries, options);
      const refused = entries.filter((entry) => entry.isRefused);
      const isRejected = options.skipInvalid
        ? refused.length === entries.length
        : refused.length > 0;
      if (isRejected || options.dryRun) await client.query("ROLLBACK TO untouched");
      return { outcomes, refused, isRejected, before, after: await readVersion(client) };
    },
  );

  if (!isRejected) say(TABLE_KINDS.flatMap((kind) => listOutcomes(outcomes[kind])));
  warn(tables.flatMap((table) => listProblems(table, refused)));
  const badRows = counted(refused.length, "bad row");
  if (isRejected) {
    const rest = entries.length - refused.length;
    const advice = rest > 0 ? ` --skip-invalid would take the other ${counted(rest, "row")}.` : "";
    throw new Error(`Nothing was imported, because of ${badRows}.${advice}`);
  }

  say(TABLE_KINDS.flatMap((kind) => countOutcomes(kind, outcomes[kind])));
  if (refused.length > 0) say([`Skipped ${badRows}.`]);
  if (options.dryRun) say(["This was a dry run: nothing was saved."]);
  else if (after.version > before.version) say([`Saved as version ${after.version}.`]);
  else say([`Nothing changed. The catalogue stays at version ${after.version}.`]);
}
