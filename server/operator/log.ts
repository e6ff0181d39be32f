import type { Pool } from "pg";
import { describeDifferences, written, type FieldValues } from "./records";
import { counted, say, warn } from "./terminal";

interface LoggedChange {
  version: number;
  changed_at: string;
  changed_by: string;
  barcode: string;
  old_values: FieldValues | null;
  new_values: FieldValues | null;
}

function describe({ barcode, old_values: before, new_values: after }: LoggedChange): string {
  const { name, batch, status, kind } = { ...before, ...after };
  const subject = `${barcode} ${batch ? `batch ${written(batch)}` : written(name)}`;
  if (!after) return `deleted ${subject}: ${JSON.stringify(before)}`;
  if (!before) return `added ${subject} (${written(status ?? kind)})`;
  return `changed ${subject}: ${describeDifferences(before, after)}`;
}

export async function showLog(pool: Pool, limit: number, barcode?: string): Promise<void> {
  const { rows } = await pool.query<LoggedChange>(
    `SELECT version, to_char(changed_at AT TIME ZONE 'UTC', 'YYYY-MM-DD HH24:MI:SS') AS changed_at,
       changed_by, barcode, old_values, new_values
     FROM catalogue_log WHERE $1::text IS NULL OR barcode = $1
     ORDER BY id DESC LIMIT $2`,
    [barcode, limit + 1],
  );
  if (rows.length === 0) say([`No changes are recorded${barcode ? ` for ${barcode}` : ""}.`]);
  say(
    rows
      .slice(0, limit)
      .map(
        (row) =>
          `${row.changed_at} UTC  version ${row.version}  ${row.changed_by}  ${describe(row)}`,
      ),
  );
  if (rows.length > limit) warn([`Stopped after ${counted(limit, "change")}. --limit shows more.`]);
}
