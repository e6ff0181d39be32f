import { describeDifferences, type FieldValues } from "../records";

/** In the order of the report, whose list ends with what concerns a verdict. */
export const ACTIONS = [
  "added",
  "changed",
  "withdrawn",
  "reinstated",
  "kept withdrawn",
  "unchanged",
] as const;

export interface Outcome {
  action: (typeof ACTIONS)[number];
  /** What it happened to, and why. */
  detail: string;
}

/** What an import makes of one product or batch notice. */
export interface Change<Item> {
  /** Absent when there is nothing to save. */
  item?: Item;
  outcomes: Outcome[];
}

export function editOf<Item extends FieldValues>(
  subject: string,
  before: Item,
  after: Item,
): Change<Item> {
  const differences = describeDifferences(before, after);
  return differences
    ? { item: after, outcomes: [{ action: "changed", detail: `${subject}: ${differences}` }] }
    : { outcomes: [{ action: "unchanged", detail: subject }] };
}
