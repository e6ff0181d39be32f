import type { DateOrder } from "../cells/dates";
import type { TableKind } from "./headings";

export type Preset = [column: string, value: string];

export interface ImportOptions {
  set?: Preset[];
  as?: TableKind;
  sheet?: string;
  dates?: DateOrder;
  dryRun?: boolean;
  skipInvalid?: boolean;
  reinstate?: boolean;
}
