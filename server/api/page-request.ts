import type { Edition } from "@hakika/core/catalogue";
import * as v from "valibot";
import type { Position } from "../db/read-changes";
import { Refusal } from "./refusal";

export interface Cursor {
  /** The edition of the page that issued it. */
  issuedBy: Edition;
  /** The phone holds nothing that was removed at this version or before it. */
  removedSince: number;
  after: Position;
}

export interface PageRequest {
  since: number;
  cursor?: Cursor;
}

const BAD_SINCE = '"since" must be a catalogue version: a whole number, or 0 for everything.';
const BAD_AFTER = '"after" must be the "next" value of an earlier page with the same "since".';

export function writeCursor({ issuedBy, removedSince, after }: Cursor): string {
  const issuedAt = Date.parse(issuedBy.updatedAt);
  return [issuedBy.version, issuedAt, removedSince, after.version, after.barcode].join("-");
}

function readCursor(text: string): Cursor {
  const [issuer, issuedAt, removedSince, version, barcode = ""] = text.split("-");
  return {
    issuedBy: { version: Number(issuer), updatedAt: new Date(Number(issuedAt)).toISOString() },
    removedSince: Number(removedSince),
    after: { version: Number(version), barcode },
  };
}

const querySchema = v.object({
  since: v.optional(v.pipe(v.string(BAD_SINCE), v.regex(/^\d{1,15}$/, BAD_SINCE), v.toNumber())),
  after: v.optional(
    v.pipe(
      v.string(BAD_AFTER),
      v.regex(/^(\d{1,15}-){4}\d{8,14}$/, BAD_AFTER),
      v.transform(readCursor),
    ),
  ),
});

/** The page that a query string asks for, or nothing if it asks for the whole catalogue. */
export function readPageRequest(query: unknown): PageRequest | undefined {
  const parsed = v.safeParse(querySchema, query);
  if (!parsed.success) throw new Refusal(400, parsed.issues[0].message);

  const { since, after: cursor } = parsed.output;
  if (cursor && since !== 0 && since !== cursor.removedSince) throw new Refusal(400, BAD_AFTER);
  return since === undefined ? undefined : { since, cursor };
}
