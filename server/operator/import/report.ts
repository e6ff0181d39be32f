import { fold } from "../cells/reader";
import type { Field } from "../records";
import { counted, quoted } from "../terminal";
import { ACTIONS, type Outcome } from "./change";
import type { Entry } from "./entry";
import type { TableKind } from "./headings";
import { describePlace, type Table } from "./table";

const TITLES: Record<TableKind, string> = { products: "Products", notices: "Batch notices" };
const MEANINGS: Record<TableKind, string> = {
  products: "whole products",
  notices: "batch notices, which withdraw no whole product",
};
const ALWAYS_COUNTED: Record<TableKind, Outcome["action"][]> = {
  products: ["added", "changed", "withdrawn", "unchanged"],
  notices: ["added", "changed", "unchanged"],
};

/** A fault that more rows than this share is told once, with all their lines. */
const MAX_REPEATS = 10;

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** What the sheet was taken for, and every liberty taken with its columns. */
export function describeTable(table: Table, fileName: string): string[] {
  const { kind, sheet, headings, columns, unused, rows } = table;
  const renamed = [...columns].flatMap(([field, index]) => {
    const heading = headings[index] ?? "";
    return fold(heading) === fold(field) ? [] : `${quoted(heading)} as ${field}`;
  });
  const ignored = unused.flatMap((index) => headings[index] || []).map(quoted);
  return [
    `Read ${counted(rows.length, "row")} of ${sheet ? `sheet ${quoted(sheet)}` : fileName} as ${MEANINGS[kind]}.`,
    ...(renamed.length > 0 ? [`  Took ${renamed.join(", ")}.`] : []),
    ...(ignored.length > 0 ? [`  Ignored ${ignored.join(", ")}.`] : []),
  ];
}

export function listOutcomes(outcomes: Outcome[]): string[] {
  return ACTIONS.filter((action) => action !== "unchanged").flatMap((action) =>
    outcomes
      .filter((outcome) => outcome.action === action)
      .map(({ detail }) => `${capitalised(action)} ${detail}`),
  );
}

export function countOutcomes(kind: TableKind, outcomes: Outcome[]): string[] {
  if (outcomes.length === 0) return [];
  const counts = ACTIONS.flatMap((action) => {
    const { length } = outcomes.filter((outcome) => outcome.action === action);
    const isShown = length > 0 || ALWAYS_COUNTED[kind].includes(action);
    return isShown ? `${length.toLocaleString("en")} ${action}` : [];
  });
  return [`${TITLES[kind]}: ${counts.join(", ")}.`];
}

function nameColumns({ columns, headings }: Table, fields: Field[]): string {
  if (fields.length === 0) return "";
  const names = fields.map((field) => quoted(headings[columns.get(field) ?? -1] ?? field));
  return `, column${fields.length > 1 ? "s" : ""} ${names.join(", ")}`;
}

/** Such as "2-40, 43". */
function asRanges(lines: number[]): string {
  const firsts = lines.filter((line, index) => lines[index - 1] !== line - 1);
  const lasts = lines.filter((line, index) => lines[index + 1] !== line + 1);
  return firsts
    .map((first, index) => (first === lasts[index] ? first : `${first}-${lasts[index]}`))
    .join(", ");
}

export function listProblems(table: Table, refused: Entry[]): string[] {
  const linesByFault = new Map<string, number[]>();
  for (const { row, problems } of refused.filter((entry) => entry.table === table)) {
    for (const { fields, cause } of problems) {
      const fault = `${nameColumns(table, fields)}: ${cause}.`;
      const lines = linesByFault.get(fault) ?? [];
      lines.push(row.line);
      linesByFault.set(fault, lines);
    }
  }
  return [...linesByFault]
    .flatMap(([fault, lines]) =>
      lines.length > MAX_REPEATS
        ? { first: lines[0] ?? 0, where: `lines ${asRanges(lines)}`, fault }
        : lines.map((line) => ({ first: line, where: `line ${line}`, fault })),
    )
    .sort((one, other) => one.first - other.first)
    .map(({ where, fault }) => describePlace(table.sheet, where) + fault);
}
