import { textOf } from "../sheets/sheet";
import { quoted } from "../terminal";
import type { Entry } from "./entry";
import type { Table } from "./table";

// Regulators often say that a product is withdrawn somewhere other than in a status column.
const WITHDRAWAL =
  /recall|withdraw|banned|prohibited|suspended|revoked|cancell?ed|de-?registered|unregistered|delisted|blacklist|falsifi|counterfeit|\bfakes?\b|substandard|rappel|retiré|retrait|interdit|suspendu|contrefa/i;
const DENIAL = /^(no?|non|none|false|0|n\/?a|-*)$/i;

/** Stops a list that calls itself one of recalls, and has no status, from reading as active. */
export function checkTitles(table: Table, fileName: string): void {
  const { kind, columns, presets, titles, sheet = "" } = table;
  if (kind !== "products" || columns.has("status") || presets.has("status")) return;
  const sign = [...titles, sheet, fileName].find((text) => WITHDRAWAL.test(text));
  if (!sign) return;
  throw new Error(
    `${quoted(sign)} suggests withdrawals, but there is no status column. Add --set status=withdrawn to withdraw these whole products, or --set status=active.`,
  );
}

/** Refuses the rows without a status under a caption such as "Recalled products". */
export function checkCaptions(entries: Entry[]): void {
  let caption: string | undefined;
  for (const entry of entries) {
    const [first = "", second] = entry.row.cells.filter(Boolean);
    if (!second && WITHDRAWAL.test(textOf(first))) {
      caption = `${quoted(textOf(first))} on line ${entry.row.line}`;
    } else if (caption && entry.table.kind === "products" && !entry.text("status")) {
      entry.refuse(["status"], `missing under ${caption}. Write withdrawn or active`);
    }
  }
}

/** A cell that is not imported and yet speaks of a withdrawal. */
export function withdrawalAside({ table, row }: Entry): string | undefined {
  for (const index of table.unused) {
    if (index >= row.cells.length) break;
    const heading = table.headings[index] ?? "";
    const text = textOf(row.cells[index]);
    if (WITHDRAWAL.test(text) || (WITHDRAWAL.test(heading) && !DENIAL.test(text))) {
      return `column ${heading ? quoted(heading) : index + 1} says ${quoted(text)}`;
    }
  }
  return undefined;
}
