import { isCatalogueBarcode } from "@hakika/core/barcode";
import { wholeCatalogueSchema } from "@hakika/core/catalogue";
import { TEXT_LIMITS } from "@hakika/core/product";
import { CATEGORIES, MARKETS, NOTICE_KINDS, STATUSES } from "@hakika/core/vocabulary";
import fc from "fast-check";
import * as v from "valibot";
import { createScratchDatabase } from "../../scripts/lib/scratch-database";
import { readCatalogue } from "../../server/db/read-catalogue";
import { digits, withCheckDigit } from "../support/codes";
import { addNotice, addProduct } from "./support/rows";

const OTHER = "9520000000011";
let database;
let client;

beforeAll(async () => {
  database = await createScratchDatabase();
  client = await database.pool.connect();
  await addProduct(client);
});

afterAll(async () => {
  client?.release();
  await database?.drop();
});

/** The name of the rule that refuses the row, or null. Nothing is kept. */
async function refusalOf(add, columns) {
  await client.query("BEGIN");
  const refusal = await add(client, columns).then(
    () => null,
    (error) => error.constraint ?? error.message,
  );
  await client.query("ROLLBACK");
  return refusal;
}
const productRefusal = (columns) => refusalOf(addProduct, { barcode: OTHER, ...columns });
const noticeRefusal = (columns) => refusalOf(addNotice, columns);

test("the database and core accept the same barcodes", async () => {
  const prefixes = ["", "0", "0000", "00000", "000000", "02", "04", "2", "9", "97", "98", "99"];
  const body = fc
    .tuple(
      fc.constantFrom(...prefixes),
      digits(14),
      fc.constantFrom(6, 7, 7, 11, 12, 12, 12, 13, 14),
    )
    .map(([prefix, rest, length]) => (prefix + rest).slice(0, length));
  const checked = body.map(withCheckDigit);
  const spoiled = fc
    .tuple(checked, fc.nat(14), fc.constantFrom(..."0123456789 \n:D٣３"))
    .map(([code, at, character]) => code.slice(0, at) + character + code.slice(at + 1));

  let accepted = 0;
  await fc.assert(
    fc.asyncProperty(fc.oneof(checked, checked, spoiled), async (barcode) => {
      const isAccepted = (await productRefusal({ barcode })) === null;
      expect(isAccepted).toBe(isCatalogueBarcode(barcode));
      accepted += isAccepted;
    }),
    { numRuns: 2000 },
  );
  expect(accepted).toBeGreaterThan(200);
});

test.each([
  [{ barcode: "9521234543214" }, "barcode_must_have_the_right_check_digit"],
  [{ barcode: "6.15820E+12" }, "barcode_must_be_8_13_or_14"],
  [{ barcode: "073512004187" }, "without_padding"],
  [{ barcode: "09521234543213" }, "without_padding"],
  [{ barcode: "0000095212340" }, "without_padding"],
  [{ barcode: "2012345007505" }, "shop_label_coupon_or_book"],
  [{ barcode: "9781234567897" }, "shop_label_coupon_or_book"],
  [{ category: "Drinks" }, "category_must_be"],
  [{ origin_country: "ke" }, "origin_country_must_be"],
  [{ origin_country: "KE\n" }, "origin_country_must_be"],
  [{ origin_country: "ÉÉ" }, "origin_country_must_be"],
  [{ markets: "{UG}" }, "markets_must_be_among"],
  [{ markets: "{NG,NULL}" }, "markets_must_be_among"],
  [{ markets: "{NG,GH,NG}" }, "without_repeats"],
  [{ markets: "{{NG},{GH}}" }, "flat_list"],
  [{ markets: "{}" }, "active_product_needs_a_market"],
  [{ status: "recalled" }, "status_must_be"],
  [{ status: "withdrawn" }, "withdrawn_product_needs_a_reason"],
  [{ status: "withdrawn", status_reason: " " }, "status_reason_must_have"],
])("a product with %j is refused by a rule that names the cause", async (columns, rule) => {
  expect(await productRefusal(columns)).toContain(rule);
});

test.each([
  [{ barcode: OTHER }, "notice_needs_a_listed_product"],
  [{ batch: "--" }, "batch_must_have_a_letter_or_digit"],
  [{ batch: "É" }, "batch_must_have_a_letter_or_digit"],
  [{ kind: "expired" }, "kind_must_be"],
  [{ issued_on: "infinity" }, "issued_on_must_be"],
  [{ issued_on: "2024-01-01 BC" }, "issued_on_must_be"],
  [{ issued_on: "20240-01-01" }, "issued_on_must_be"],
])("a notice with %j is refused by a rule that names the cause", async (columns, rule) => {
  expect(await noticeRefusal(columns)).toContain(rule);
});

test("all of core's vocabulary is accepted, and a withdrawn product needs no market", async () => {
  for (const category of CATEGORIES) expect(await productRefusal({ category })).toBeNull();
  for (const kind of NOTICE_KINDS) expect(await noticeRefusal({ kind })).toBeNull();
  expect(await productRefusal({ markets: MARKETS })).toBeNull();
  const withdrawn = { status: "withdrawn", status_reason: "Banned.", markets: [] };
  expect(await productRefusal(withdrawn)).toBeNull();
});

test.each([
  ["name", TEXT_LIMITS.name, productRefusal],
  ["brand", TEXT_LIMITS.brand, productRefusal],
  ["manufacturer", TEXT_LIMITS.manufacturer, productRefusal],
  ["pack_size", TEXT_LIMITS.packSize, productRefusal],
  ["status_reason", TEXT_LIMITS.reason, productRefusal],
  ["batch", TEXT_LIMITS.batch, noticeRefusal],
  ["authority", TEXT_LIMITS.authority, noticeRefusal],
  ["reference", TEXT_LIMITS.reference, noticeRefusal],
  ["reason", TEXT_LIMITS.reason, noticeRefusal],
])("%s holds 1 to %i code points, as in core", async (column, limit, refusal) => {
  const rule = `${column}_must_have_1_to_${limit}_characters`;
  expect(await refusal({ [column]: `A${"🧴".repeat(limit - 1)}` })).toBeNull();
  expect(await refusal({ [column]: "A".repeat(limit + 1) })).toBe(rule);
  expect(await refusal({ [column]: "" })).toBe(rule);
});

test("text is blank for exactly the characters that JavaScript calls space", async () => {
  const { rows } = await client.query(
    `SELECT chr(code) FROM generate_series(1, 65535) AS code
     WHERE code NOT BETWEEN 55296 AND 57343 AND NOT is_filled_within(chr(code), 1)`,
  );
  const characters = Array.from({ length: 65_536 }, (_, code) => String.fromCharCode(code));
  expect(rows.map(({ chr }) => chr)).toEqual(characters.filter((each) => /\s/.test(each)));
});

test("whatever the database accepts, the app's schema accepts", async () => {
  const unit = fc.constantFrom(..."aZ9é🧴 \t\u00a0\ufeff\u0001\u2028\"\\'<");
  const text = fc.option(fc.string({ unit, maxLength: 3 }));
  const list = fc.array(fc.constantFrom(...MARKETS, "NULL", "{NG}"), { maxLength: 3 });
  const year = fc.constantFrom("0001", "1900", "2024", "2999", "10000");
  const product = fc.record(
    {
      name: text,
      pack_size: text,
      status: fc.constantFrom(...STATUSES),
      status_reason: text,
      markets: list.chain((items) => fc.constantFrom(`{${items}}`, `[0:1]={${items}}`)),
    },
    { requiredKeys: [] },
  );
  const notice = fc.record(
    { batch: text, reason: text, issued_on: fc.option(year.map((each) => `${each}-12-31`)) },
    { requiredKeys: [] },
  );

  for (const [index, row] of fc.sample(fc.record({ product, notice }), 600).entries()) {
    const barcode = withCheckDigit(String(952_900_000_000 + index));
    await addProduct(client, { barcode, ...row.product }).catch(() =>
      addProduct(client, { barcode }),
    );
    await addNotice(client, { barcode, ...row.notice }).catch(() => {});
  }

  const catalogue = await readCatalogue(database.pool);
  expect(v.safeParse(wholeCatalogueSchema, catalogue).issues).toBeUndefined();
  expect(catalogue.products.filter((each) => each.batchNotices).length).toBeGreaterThan(20);
  expect(catalogue.products.filter((each) => each.packSize).length).toBeGreaterThan(20);
});
