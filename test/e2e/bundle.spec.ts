import { expect, test } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { referenceStandIn } from "../../dev/reference-stand-in";
import { sampleProducts } from "../../dev/sample-products";
import { product, UNLISTED } from "../support/catalogue";
import { API_URL, BUILD } from "./support/build";
import { REFERENCE_URL } from "./support/network";

test("the production build holds the real clients, and no stand-in or made-up product", async () => {
  const shipped = readdirSync(BUILD, { recursive: true })
    .filter((file) => /\.(js|json|html|catalogue)$/.test(file))
    .map((file) => readFileSync(join(BUILD, file), "utf8"))
    .join("\n");
  const sampleReason = sampleProducts(500, 1).find(({ statusReason }) => statusReason).statusReason;
  const madeUp = [
    (await referenceStandIn.lookup(UNLISTED)).name,
    UNLISTED,
    sampleReason.replace(/\d.*/, ""),
    product().name,
  ];

  const real = [API_URL, REFERENCE_URL];
  expect([...real, ...madeUp].filter((text) => shipped.includes(text))).toEqual(real);
  expect(shipped.match(/["']952\d{10}["']/g)).toBeNull();
});
