import { wholeCatalogueSchema, type WholeCatalogue } from "@hakika/core/catalogue";
import { existsSync } from "node:fs";
import { mkdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Pool } from "pg";
import * as v from "valibot";
import { seed } from "../db/seed";
import { readFilledCatalogue } from "./database";
import { replaceFile } from "./files";
import { counted, say } from "./terminal";

// Metro ships a file with this extension as an asset, where it would compile JSON into the app.
const PRODUCTS_FILE = "products.catalogue";
const VERSION_FILE = "version.json";

const barcodedSchema = v.object({ barcode: v.string() });

const bundleSchema = v.pipe(
  v.string(),
  v.parseJson(undefined, "is not JSON"),
  wholeCatalogueSchema,
  v.check(
    ({ productCount, products }) => productCount === products.length,
    "does not hold as many products as it says",
  ),
);

function parseBundle(text: string, subject: string): WholeCatalogue {
  const result = v.safeParse(bundleSchema, text, { abortEarly: true });
  if (result.success) return result.output;
  const [{ path = [], message }] = result.issues;
  const steps = path.map(({ key, value }) =>
    v.is(barcodedSchema, value) ? value.barcode : String(key),
  );
  throw new Error(`The app would refuse ${subject}: ${steps.join(" > ") || "it"} ${message}.`);
}

export async function seedFromBundle(pool: Pool, folder: string): Promise<void> {
  const path = join(folder, PRODUCTS_FILE);
  if (!existsSync(path)) throw new Error(`There is no ${path}. Name its folder with --folder.`);
  const catalogue = parseBundle(await readFile(path, "utf8"), path);
  say([
    (await seed(pool, catalogue))
      ? `Seeded ${counted(catalogue.products.length, "product")} at version ${catalogue.version}.`
      : "The database already has a catalogue, so it was left alone.",
  ]);
}

export async function writeBundle(pool: Pool, folder: string): Promise<void> {
  const { version, updatedAt, products } = await readFilledCatalogue(pool, "Bundling");
  const edition = JSON.stringify({ version, updatedAt, productCount: products.length });
  // One product a line, so that a release's diff shows which of them changed.
  const lines = products.map((product) => JSON.stringify(product)).join(",\n");
  const text = `${edition.slice(0, -1)},"products":[\n${lines}\n]}\n`;
  parseBundle(text, "this catalogue");

  await mkdir(folder, { recursive: true });
  await replaceFile(join(folder, PRODUCTS_FILE), text);
  await replaceFile(join(folder, VERSION_FILE), `${edition}\n`);
  say([`Bundled ${counted(products.length, "product")} at version ${version} into ${folder}.`]);
}
