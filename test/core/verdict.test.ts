import { batchStanding } from "@hakika/core/batch";
import { wholeCatalogueSchema } from "@hakika/core/catalogue";
import { productSchema } from "@hakika/core/product";
import { causesOf, causesSince, daysLeftIfSoon, verdictOf } from "@hakika/core/verdict";
import { execFileSync } from "node:child_process";
import * as v from "valibot";
import bundledVersion from "../../assets/catalogue/version.json";
import { notice, product, STARTER, versionOf, withdrawn } from "../support/catalogue";

const facts = (listed, pack = {}, method = "camera") => ({
  product: listed,
  pack,
  method,
  today: "2027-06-15",
});
const recalled = product({ batchNotices: [notice()] });

test.each([
  ["an active product", facts(product()), "verified"],
  ["a withdrawn product", facts(withdrawn()), "warning"],
  ["an unlisted barcode", facts(undefined), "not_verified"],
  ["a pack on its expiry day", facts(product(), { expiry: "2027-06-15" }), "verified"],
  ["a pack that expired yesterday", facts(product(), { expiry: "2027-06-14" }), "warning"],
  ["an expired pack of an unlisted product", facts(undefined, { expiry: "2027-06-14" }), "warning"],
  ["a recalled batch", facts(recalled, { batch: "AB21" }), "warning"],
  ["another batch", facts(recalled, { batch: "AB22" }), "verified"],
  ["an unknown batch", facts(recalled), "verified"],
])("%s", (_name, given, verdict) => {
  expect(verdictOf(given)).toBe(verdict);
});

test("every cause that applies is given", () => {
  const worst = facts(withdrawn({ batchNotices: [notice(), notice({ batch: "X" })] }), {
    batch: "AB21",
    expiry: "2020-01-01",
  });
  expect(causesOf(worst).map(({ kind }) => kind)).toEqual(["withdrawn", "batch", "expired"]);
});

test.each([
  ["p08-08/24r25", false, "listed"],
  ["PO8 O8 24R25", true, "listed"],
  ["Ｐ٠٨0824R25", false, "listed"],
  ["abi", false, "listed"],
  ["P080824R2521S9", true, "unknown"],
  ["P080824R2521S9", false, "not_listed"],
  ["P0808", true, "not_listed"],
  ["--", true, "unknown"],
])("batch %j (scanned: %s) is %s", (batch, wasScanned, standing) => {
  const notices = [notice({ batch: "P08 08 24R25" }), notice({ batch: "AB1" })];
  expect(batchStanding(notices, batch, wasScanned)).toBe(standing);
});

test.each([
  ["2027-06-14", undefined],
  ["2027-06-15", 0],
  ["2027-07-15", 30],
  ["2027-07-16", undefined],
])("an expiry of %s is near by %s days", (expiry, days) => {
  expect(daysLeftIfSoon(facts(product(), { expiry }))).toBe(days);
});

test.each([
  ["Africa/Accra", 0],
  ["Africa/Lagos", 1],
  ["Africa/Kigali", 2],
  ["Africa/Nairobi", 3],
])("in %s a pack is good until local midnight, whatever a slow clock says", (TZ, hoursAhead) => {
  const midnight = Date.UTC(2027, 6, 1, -hoursAhead);
  const program = `
      const { trustedToday } = require("@hakika/core/calendar");
      const { verdictOf } = require("@hakika/core/verdict");
      const at = (clock, catalogue) => verdictOf({ product: { status: "active" }, pack: { expiry: "2027-06-30" },
        today: trustedToday(new Date(clock), new Date(catalogue).toISOString()) });
      console.log(at(${midnight - 1}, 0), at(${midnight}, 0), at(0, ${midnight - 1}), at(0, ${midnight}));`;
  const output = execFileSync(process.execPath, ["-r", "tsx/cjs", "-e", program], {
    env: { ...process.env, TZ },
  });
  expect(String(output).trim()).toBe("verified warning verified warning");
});

test.each([
  ["a verified product is withdrawn", facts(product()), withdrawn(), ["withdrawn"]],
  ["an unlisted barcode is listed as withdrawn", facts(undefined), withdrawn(), ["withdrawn"]],
  ["a withdrawal is only reworded", facts(withdrawn()), withdrawn({ statusReason: "New." }), []],
  ["the checked batch is recalled", facts(product(), { batch: "ab-21" }), recalled, ["batch"]],
  ["another batch is recalled", facts(product(), { batch: "ZZ9" }), recalled, []],
  ["a batch is recalled and none was checked", facts(product()), recalled, ["possible_batch"]],
  ["the notice was shown at the check", facts(recalled), recalled, []],
])("after a check, %s", (_name, check, current, kinds) => {
  expect(causesSince(check, current).map(({ kind }) => kind)).toEqual(kinds);
});

test.each([
  { barcode: "9521234543214" },
  { barcode: "09521234543213" },
  { barcode: "2012345007505" },
  { name: " \n" },
  { brand: "x".repeat(121) },
  { category: "food" },
  { markets: ["US"] },
  { status: "withdrawn" },
  { updatedAt: "yesterday" },
  { batchNotices: [notice({ batch: "--" })] },
  { batchNotices: [notice({ issuedOn: "2027-02-29" })] },
])("the schema refuses %j", (fault) => {
  expect(v.is(productSchema, product())).toBe(true);
  expect(v.is(productSchema, product(fault))).toBe(false);
});

test("the bundled catalogue is valid, and agrees with its version file", () => {
  expect(v.parse(wholeCatalogueSchema, STARTER).products).toHaveLength(bundledVersion.productCount);
  expect(versionOf(STARTER)).toEqual(bundledVersion);
});
