import { strFromU8, unzipSync } from "fflate";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { starterCatalogue } from "../support/catalogues";
import { addNotice, addProduct } from "../support/rows";
import { expectRefusal, givenOperator } from "./support";

const withoutDates = (products) =>
  products.map((product) => ({ ...product, updatedAt: undefined }));

test("an export of the starter catalogue rebuilds it, notices included", async () => {
  const [source, copy] = [await givenOperator(starterCatalogue()), await givenOperator()];

  const { out } = await source.run("export", "all.xlsx");
  await copy.run("import", join(source.folder, "all.xlsx"));

  expect(out).toMatch(/^Exported [\d,]+ products and [\d,]+ batch notices/);
  expect(withoutDates(await copy.products())).toEqual(withoutDates(starterCatalogue().products));
});

test("whatever SQL stored is exported as text, and imports back unchanged", async () => {
  const operator = await givenOperator();
  await addProduct(operator.pool, {
    name: '=HYPERLINK("x") & <b>',
    brand: " Two  spaces\r\nand a line ",
    manufacturer: "_x0041_ \u001b[0m \ufffd",
    origin_country: "EU",
    pack_size: "1E+3",
    status_reason: "Cleared after a second test.",
  });
  for (const batch of ["007", "AB-1", "AB1", "AB1 ", "A1, A2"]) {
    await addNotice(operator.pool, { batch, reason: `@SUM(${batch})` });
  }
  const before = await operator.catalogue();

  await operator.run("export", "all.xlsx");
  const result = await operator.run("import", "all.xlsx");

  expect(result).toMatchObject({ exit: 0, err: "" });
  expect(await operator.catalogue()).toEqual(before);
  const parts = unzipSync(readFileSync(join(operator.folder, "all.xlsx")));
  const sheets = [1, 2]
    .map((number) => strFromU8(parts[`xl/worksheets/sheet${number}.xml`]))
    .join();
  const types = [...sheets.matchAll(/<c ([^>]*[^/])>/g)].map(
    ([, attributes]) => /t="(\w+)"/.exec(attributes)?.[1],
  );
  expect(new Set(types)).toEqual(new Set(["s"]));
  expect(sheets).not.toContain("<f>");
});

test("an export replaces a file only when told to", async () => {
  const operator = await givenOperator();
  await addProduct(operator.pool);
  const path = join(operator.folder, "mine.xlsx");
  writeFileSync(path, "a week's work");

  expectRefusal(await operator.run("export", "mine.xlsx"), /already exists.*--overwrite/);
  expectRefusal(await operator.run("export", "mine.csv"), /must end in .xlsx/);
  expect(readFileSync(path, "utf8")).toBe("a week's work");

  await operator.run("export", "mine.xlsx", "--overwrite");
  expect((await operator.run("import", "mine.xlsx")).out).toContain("1 unchanged");
  expect(readdirSync(operator.folder)).toEqual(["mine.xlsx"]);
});
