import { Fault, type Reader } from "../cells/reader";
import type { Field } from "../records";
import { isFilled, textOf, type Cell, type Row } from "../sheets/sheet";
import { quoted } from "../terminal";
import type { Table } from "./table";

interface Problem {
  /** None for a fault of the whole row. */
  fields: Field[];
  cause: string;
}

const BLANK = /^(#?n\/a|null|\p{Dash}*)$/iu;

/** One row of a table, with whatever has been found wrong with it. */
export class Entry {
  readonly problems: Problem[] = [];

  constructor(
    readonly table: Table,
    readonly row: Row,
  ) {}

  get isRefused(): boolean {
    return this.problems.length > 0;
  }

  isRefusedFor(field: Field): boolean {
    return this.problems.some(({ fields }) => fields.includes(field));
  }

  /** Empty when the row says nothing about the field. */
  text(field: Field): string {
    return textOf(this.cell(field));
  }

  /** Gives nothing for a blank cell, or for a bad one, which it records. */
  read<Value>(field: Field, reader: Reader<Value>): Value | undefined {
    const cell = this.cell(field);
    const text = textOf(cell);
    const value = text ? reader(text, cell) : undefined;
    if (!(value instanceof Fault)) return value;
    this.refuse([field], `${quoted(text)} ${value.cause}`);
    return undefined;
  }

  refuse(fields: Field[], cause: string): void {
    // A fault of the whole row, such as shifted cells, explains whatever else is wrong with it.
    if (this.problems[0]?.fields.length !== 0) this.problems.push({ fields, cause });
  }

  private cell(field: Field): Cell {
    const own = this.row.cells[this.table.columns.get(field) ?? -1] ?? "";
    return BLANK.test(textOf(own)) ? (this.table.presets.get(field) ?? "") : own;
  }
}

export function entriesOf(table: Table): Entry[] {
  const { headings, rows } = table;
  // Some programs end every row but the header with a separator.
  const shortest = rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const width = Math.max(headings.length, shortest);
  return rows.map((row) => {
    const entry = new Entry(table, row);
    if (row.cells.length > width || row.cells.slice(headings.length).some(isFilled)) {
      entry.refuse(
        [],
        `has ${row.cells.length} cells under ${headings.length} headings. Put quotation marks around text that holds the separator`,
      );
    }
    return entry;
  });
}

/** Leaves out the entries that have no key. */
export function groupEntries(
  entries: Entry[],
  field: Field,
  keyOf: Reader<string>,
  whenBlank = "missing",
): Map<string, Entry[]> {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    if (!entry.text(field)) entry.refuse([field], whenBlank);
    const key = entry.read(field, keyOf);
    if (key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}
