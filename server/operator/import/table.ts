import type { Field } from "../records";
import { textOf, type Row, type Sheet } from "../sheets/sheet";
import { quoted } from "../terminal";
import { fieldOf, headerScore, looseFieldsOf, mayHoldBatches, type TableKind } from "./headings";
import type { ImportOptions } from "./options";

/** A sheet whose header has been understood. */
export interface Table {
  kind: TableKind;
  sheet?: string;
  /** The text above the header. */
  titles: string[];
  headings: string[];
  /** The index of each field's column. */
  columns: Map<Field, number>;
  /** The indexes of the columns that hold no field. */
  unused: number[];
  /** The values of --set. */
  presets: Map<Field, string>;
  rows: Row[];
}

const MAX_TITLE_ROWS = 50;

function kindOf(headings: string[], place: string): TableKind {
  if (headings.some((heading) => fieldOf("notices", heading) === "batch")) return "notices";
  // Read as products, a recall of some batches would withdraw all of them.
  const doubtful = headings.find(mayHoldBatches);
  if (doubtful === undefined) return "products";
  throw new Error(
    `${place}: column ${quoted(doubtful)} may hold batch numbers. Rename it to "batch" if these are batch notices, or add --as products.`,
  );
}

function findColumns(
  { kind, headings, presets }: Pick<Table, "kind" | "headings" | "presets">,
  place: string,
): Map<Field, number> {
  const columns = new Map<Field, number>();
  headings.forEach((heading, index) => {
    const field = fieldOf(kind, heading);
    if (!field) return;
    const rival = headings[columns.get(field) ?? -1];
    if (rival) {
      throw new Error(
        `${place}: columns ${quoted(rival)} and ${quoted(heading)} both mean ${field}. Rename or delete one.`,
      );
    }
    columns.set(field, index);
  });
  headings.forEach((heading, index) => {
    const [field, other] = looseFieldsOf(kind, heading).filter(
      (each) => !columns.has(each) && !presets.has(each),
    );
    if (other) {
      throw new Error(
        `${place}: column ${quoted(heading)} may mean ${field} or ${other}. Rename it to one of them.`,
      );
    }
    if (field) columns.set(field, index);
  });
  return columns;
}

// Skipped as one bad row, a second header would leave its rows under the first one's meanings.
function checkOneTable(sheet: string | undefined, body: Row[], columns: Table["columns"]): void {
  const barcodeIndex = columns.get("barcode") ?? 0;
  const second = body.find(
    ({ cells }) => !/\d{7}/.test(textOf(cells[barcodeIndex])) && headerScore(cells) > 1,
  );
  if (!second) return;
  const place = describePlace(sheet, `line ${second.line}`);
  throw new Error(`${place} is a second header. Give each table a sheet or file of its own.`);
}

/** Gives nothing for a sheet that has no barcode column, such as a cover page. */
export function findTable({ name, rows }: Sheet, options: ImportOptions): Table | undefined {
  const scores = rows.slice(0, MAX_TITLE_ROWS + 1).map(({ cells }) => headerScore(cells));
  const headerIndex = scores.indexOf(Math.max(1, ...scores));
  const header = rows[headerIndex];
  if (!header) return undefined;

  const place = describePlace(name, `line ${header.line}`);
  const headings = header.cells.map(textOf);
  const kind = options.as ?? kindOf(headings, place);
  const presets = new Map<Field, string>();
  for (const [column, value] of options.set ?? []) {
    const field = fieldOf(kind, column);
    if (field) presets.set(field, value);
  }
  const columns = findColumns({ kind, headings, presets }, place);
  const used = new Set(columns.values());
  // A list made for printing repeats its header on every page.
  const body = rows
    .slice(headerIndex + 1)
    .filter(({ cells }) => headings.some((heading, index) => textOf(cells[index]) !== heading));
  checkOneTable(name, body, columns);

  return {
    kind,
    sheet: name,
    titles: rows.slice(0, headerIndex).flatMap(({ cells }) => cells.map(textOf)),
    headings,
    columns,
    unused: [...headings.keys()].filter((index) => !used.has(index)),
    presets,
    rows: body,
  };
}

/** Such as `Line 4` or `Sheet "Drugs", line 4`. */
export function describePlace(sheet: string | undefined, lines: string): string {
  return sheet === undefined ? `L${lines.slice(1)}` : `Sheet ${quoted(sheet)}, ${lines}`;
}
