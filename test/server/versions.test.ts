import { readVersion } from "../../server/db/editions";
import { readCatalogue } from "../../server/db/read-catalogue";
import { endOf, readChanges } from "../../server/db/read-changes";
import { sampleCatalogue, SEEDED_AT } from "./support/catalogues";
import {
  givenDatabase,
  givenTransaction,
  psql,
  untilAQueryWaitsForALock,
} from "./support/fixtures";
import { addNotice, BARCODE as NEW, remove, rename } from "./support/rows";

const catalogue = sampleCatalogue(3);
const [A, B, C] = catalogue.products.map(({ barcode }) => barcode);
catalogue.products[0].batchNotices = [
  { batch: "L1", kind: "recalled", authority: "Sample", reference: "Alert 1", reason: "Leaks." },
];

const row = (barcode) => `('${barcode}', 'Soda', 'Zuri', 'Zuri', 'KE', 'drinks', NULL, '{KE}')`;
const copy = (barcode) => `COPY products FROM stdin (FORMAT csv);
${barcode},Soda,Zuri,Zuri,KE,drinks,,{KE},active,\n\\.\n`;

let url;
let pool;
beforeEach(async () => ({ url, pool } = await givenDatabase(catalogue)));

async function changesSince(version) {
  const changes = await readChanges(pool, {
    after: endOf(version),
    removedSince: version,
    limit: 9,
  });
  return Object.fromEntries(changes.map((each) => [each.barcode, each.product ? "sent" : "gone"]));
}

test.each([
  ["an insert", `INSERT INTO products VALUES ${row(NEW)}`, { [NEW]: "sent" }],
  ["an update", `UPDATE products SET pack_size = NULL WHERE barcode = '${B}'`, { [B]: "sent" }],
  ["a delete", `DELETE FROM products WHERE barcode = '${A}'`, { [A]: "gone" }],
  ["COPY", copy(NEW), { [NEW]: "sent" }],
  [
    "an upsert",
    `INSERT INTO products VALUES ${row(NEW)}, ${row(B)}
     ON CONFLICT (barcode) DO UPDATE SET name = excluded.name`,
    { [NEW]: "sent", [B]: "sent" },
  ],
  [
    "a corrected barcode",
    `UPDATE products SET barcode = '${NEW}' WHERE barcode = '${A}'`,
    { [A]: "gone", [NEW]: "sent" },
  ],
  [
    "a delete and insert in one statement",
    `WITH gone AS (DELETE FROM products WHERE barcode = '${B}' RETURNING *)
     INSERT INTO products SELECT * FROM gone`,
    { [B]: "sent" },
  ],
  ["TRUNCATE", "TRUNCATE products CASCADE", { [A]: "gone", [B]: "gone", [C]: "gone" }],
  [
    "TRUNCATE and a reload",
    `BEGIN; TRUNCATE batch_notices, products; ${copy(A)} COMMIT`,
    { [A]: "sent", [B]: "gone", [C]: "gone" },
  ],
  ["a reworded notice", "UPDATE batch_notices SET reason = 'Bursts.'", { [A]: "sent" }],
  ["a moved notice", `UPDATE batch_notices SET barcode = '${B}'`, { [A]: "sent", [B]: "sent" }],
  ["a deleted notice", "DELETE FROM batch_notices", { [A]: "sent" }],
  ["TRUNCATE of the notices", "TRUNCATE batch_notices", { [A]: "sent" }],
  [
    "an edit after a savepoint was undone",
    `BEGIN; SAVEPOINT start; DELETE FROM products; ROLLBACK TO start;
     UPDATE products SET name = 'Kept' WHERE barcode = '${C}'; COMMIT`,
    { [C]: "sent" },
  ],
])("%s raises the version once and stamps what it touched", async (_, sql, expected) => {
  psql(url, sql);

  const { version, updatedAt, productCount, products } = await readCatalogue(pool);
  expect(version).toBe(2);
  expect(updatedAt).not.toBe(SEEDED_AT);
  expect(products).toHaveLength(productCount);
  expect(await changesSince(1)).toEqual(expected);
  for (const product of products) {
    expect(product.updatedAt === updatedAt).toBe(product.barcode in expected);
  }
});

test("edits that change nothing leave no trace", async () => {
  psql(
    url,
    `UPDATE products SET name = name, markets = markets;
     UPDATE batch_notices SET reason = reason;
     DELETE FROM products WHERE false;
     INSERT INTO products SELECT * FROM products ON CONFLICT DO NOTHING;
     INSERT INTO products SELECT * FROM products
       ON CONFLICT (barcode) DO UPDATE SET name = excluded.name;
     BEGIN; DELETE FROM products; ROLLBACK`,
  );

  expect(await readCatalogue(pool)).toEqual(catalogue);
  expect((await pool.query("SELECT FROM catalogue_log")).rowCount).toBe(0);
});

test("versions and stamps cannot be set by hand, even by the tables' owner", async () => {
  for (const statement of [
    "UPDATE catalogue_counter SET version = 0",
    "UPDATE product_stamps SET updated_at = 'infinity'",
    "DELETE FROM catalogue_editions",
    "TRUNCATE products, batch_notices, product_stamps",
  ]) {
    await expect(pool.query(statement)).rejects.toThrow("is kept by the database");
  }
});

test("the log says who changed what and when, with the old values", async () => {
  await rename(pool, B, "Crème");
  const { updatedAt } = await readVersion(pool);
  await remove(pool, A);

  const { rows } = await pool.query(
    "SELECT *, changed_by = user AS is_mine FROM catalogue_log ORDER BY version, table_name",
  );
  expect(rows[0].changed_at.toISOString()).toBe(updatedAt);
  expect(rows).toMatchObject([
    {
      version: 2,
      is_mine: true,
      action: "update",
      barcode: B,
      old_values: { name: catalogue.products[1].name },
      new_values: { name: "Crème" },
    },
    { version: 3, table_name: "batch_notices", action: "delete", old_values: { batch: "L1" } },
    { version: 3, table_name: "products", action: "delete", barcode: A, new_values: null },
  ]);
});

describe("two operators", () => {
  test("lose nothing when the one who began first commits last", async () => {
    const early = await givenTransaction(pool, "BEGIN; SELECT pg_current_xact_id()");
    await rename(pool, B, "Quick");
    const seenByPhone = await readVersion(pool);
    await rename(early, A, "Slow");
    await early.query("COMMIT");

    expect(await changesSince(seenByPhone.version)).toEqual({ [A]: "sent" });
  });

  test("take turns, so neither overtakes the other nor deadlocks on its rows", async () => {
    const [first, second] = [await givenTransaction(pool), await givenTransaction(pool)];
    await rename(first, A, "First");
    const secondsWork = rename(second, B, "Second")
      .then(() => addNotice(second, { barcode: C }))
      .then(() => second.query("COMMIT"));
    await untilAQueryWaitsForALock(pool);
    expect(await readVersion(pool)).toMatchObject({ version: 1 });

    await rename(first, B, "First");
    await first.query("COMMIT");
    await secondsWork;

    expect(await changesSince(1)).toEqual({ [A]: "sent", [B]: "sent", [C]: "sent" });
    expect(await changesSince(2)).toEqual({ [B]: "sent", [C]: "sent" });
  });

  test("cannot truncate rows that their older snapshot hides from the log", async () => {
    await pool.query("DELETE FROM batch_notices");
    const stale = await givenTransaction(pool, "BEGIN ISOLATION LEVEL REPEATABLE READ; SELECT 1");
    await addNotice(pool, { barcode: C });

    await expect(stale.query("TRUNCATE batch_notices")).rejects.toMatchObject({ code: "40001" });
  });
});
