import type { Product } from "@hakika/core/product";
import { DatabaseError, type PoolClient } from "pg";
import { readBarcode } from "../cells/barcode";
import { fold } from "../cells/reader";
import { findProducts } from "../store";
import { counted, showProgress } from "../terminal";
import type { Change, Outcome } from "./change";
import { groupEntries, type Entry } from "./entry";

interface Importer<Item> {
  plan: (barcode: string, entries: Entry[], stored: Product | undefined) => Change<Item>[];
  save: (client: PoolClient, items: Item[]) => Promise<void>;
}

/** The rows of one barcode, and what they come to. */
interface Planned<Item> {
  entries: Entry[];
  changes: Change<Item>[];
}

const BARCODES_PER_STATEMENT = 5000;
// SQLSTATE classes of bad data, broken constraints and errors raised by triggers.
const REFUSED_DATA = /^(22|23|P0)/;

function blame(entry: Entry, { constraint = "", table, message }: DatabaseError): void {
  // A table's constraints are named as sentences about a column, and triggers write their own.
  const cause = constraint && table ? constraint.replaceAll("_", " ") : message.replace(/\.$/, "");
  const fields = [...entry.table.columns.keys()].filter((field) =>
    fold(cause).startsWith(fold(field)),
  );
  entry.refuse(fields, `refused by the database: ${cause}`);
}

/** Saves what the database accepts. It names no row when it refuses, so halving finds them. */
async function saveAccepted<Item>(
  client: PoolClient,
  save: Importer<Item>["save"],
  planned: Planned<Item>[],
): Promise<Planned<Item>[]> {
  const items = planned.flatMap(({ changes }) =>
    changes.flatMap(({ item }) => (item ? [item] : [])),
  );
  if (items.length === 0) return planned;
  await client.query("SAVEPOINT attempt");
  try {
    await save(client, items);
    await client.query("RELEASE attempt");
    return planned;
  } catch (error) {
    if (!(error instanceof DatabaseError && REFUSED_DATA.test(error.code ?? ""))) throw error;
    await client.query("ROLLBACK TO attempt; RELEASE attempt");
    if (planned.length === 1) {
      for (const entry of planned[0]?.entries ?? []) if (!entry.isRefused) blame(entry, error);
      return [];
    }
  }
  const middle = Math.floor(planned.length / 2);
  return [
    ...(await saveAccepted(client, save, planned.slice(0, middle))),
    ...(await saveAccepted(client, save, planned.slice(middle))),
  ];
}

/** Writes every sound entry in the caller's transaction, and marks the others as refused. */
export async function applyEntries<Item>(
  client: PoolClient,
  entries: Entry[],
  { plan, save }: Importer<Item>,
): Promise<Outcome[]> {
  const groups = [...groupEntries(entries, "barcode", readBarcode)];
  const outcomes: Outcome[] = [];
  for (let done = 0; done < groups.length; done += BARCODES_PER_STATEMENT) {
    if (done > 0) {
      showProgress(`Checked ${done.toLocaleString("en")} of ${counted(groups.length, "barcode")}`);
    }
    const some = groups.slice(done, done + BARCODES_PER_STATEMENT);
    const stored = await findProducts(
      client,
      some.map(([barcode]) => barcode),
    );
    const planned = some.map(([barcode, rows]) => ({
      entries: rows,
      changes: plan(barcode, rows, stored.get(barcode)),
    }));
    for (const { changes } of await saveAccepted(client, save, planned)) {
      outcomes.push(...changes.flatMap((change) => change.outcomes));
    }
  }
  return outcomes;
}
