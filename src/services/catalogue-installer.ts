import { wholeCatalogueSchema, type CatalogueVersion } from "@hakika/core/catalogue";
import * as v from "valibot";
import { UnusableDownload } from "@/api/catalogue-api";
import { readVersion, writeVersion } from "@/db/catalogue.store";
import type { Database } from "@/db/database";
import * as staging from "@/db/staging.store";
import type { Sql } from "@/types/sql";

// Products are validated a step at a time, so that a long list does not freeze the screen.
const envelopeSchema = v.object({
  ...wholeCatalogueSchema.entries,
  products: v.array(v.unknown()),
});

export async function discardStaged(database: Database): Promise<void> {
  await database.transact(staging.forgetDownload);
  let hasMore = true;
  while (hasMore) hasMore = await database.transact(staging.clearStep);
}

/** The changes and the note of how far the download has come are saved together or not at all. */
export function stage(
  database: Database,
  changes: staging.Changes,
  download?: staging.Download,
): Promise<void> {
  return database.transact(async (sql) => {
    if (!(await staging.stageChanges(sql, changes)))
      throw new UnusableDownload("A barcode came twice");
    if (download) await staging.writeDownload(sql, download);
  });
}

// The only transaction that changes what checks see.
async function publish(
  database: Database,
  target: CatalogueVersion,
  apply: (sql: Sql) => Promise<void>,
): Promise<void> {
  await database.transact(async (sql) => {
    const before = await readVersion(sql);
    if (before && target.version <= before.version)
      throw new UnusableDownload("The catalogue is not newer");
    await apply(sql);
    await writeVersion(sql, target);
    const after = await readVersion(sql);
    if (after?.productCount !== target.productCount)
      throw new UnusableDownload("The count is wrong");
    await staging.forgetDownload(sql);
  });
}

export async function installDownload(
  database: Database,
  { since, rows, target }: staging.Download,
): Promise<void> {
  if (since > 0 && rows <= staging.STEP_ROWS) return publish(database, target, staging.mergeStaged);

  let position = since > 0 ? "0" : undefined;
  while (position) {
    const after: string = position;
    position = await database.run((sql) => staging.carryOverStep(sql, after));
  }
  return publish(database, target, staging.swapInStaged);
}

/** Installs a catalogue that came in one piece. `expectedCount` applies if it states none itself. */
export async function installWhole(
  database: Database,
  catalogue: unknown,
  expectedCount: number,
): Promise<void> {
  const { products, productCount = expectedCount, ...edition } = v.parse(envelopeSchema, catalogue);
  await discardStaged(database);
  for (let start = 0; start < products.length; start += staging.STEP_ROWS) {
    const step = v.parse(
      wholeCatalogueSchema.entries.products,
      products.slice(start, start + staging.STEP_ROWS),
    );
    await stage(database, { version: edition.version, products: step, removed: [] });
  }
  await publish(database, { ...edition, productCount }, staging.swapInStaged);
}
