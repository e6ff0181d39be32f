import { isSameEdition, type CataloguePage, type Edition } from "@hakika/core/catalogue";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { PoolClient } from "pg";
import { findEdition } from "../db/editions";
import { endOf, readChanges, type Change } from "../db/read-changes";
import type { Body } from "./body";
import { writeCursor, type Cursor, type PageRequest } from "./page-request";
import { Refusal } from "./refusal";
import { servableVersion } from "./servable-version";

const MAX_CHANGES = 1000;
/** Under 5 s at 50 kbit/s: half of the time that a phone gives a request. */
const MAX_GZIPPED_BYTES = 30_000;
/** Repetitive text compresses to almost nothing, but the phone still has to hold and parse it. */
const MAX_TEXT_LENGTH = 1_000_000;
/** Aims a little low, so that a second try almost always fits. */
const SHRINK_MARGIN = 0.95;

const compress = promisify(gzip);

function writeJson(head: Omit<CataloguePage, "products" | "removed">, changes: Change[]): string {
  const products = changes.flatMap(({ product }) => product ?? []);
  const removed = changes.flatMap(({ product, barcode }) => (product ? [] : barcode));
  return `${JSON.stringify({ ...head, removed }).slice(0, -1)},"products":[${products.join(",")}]}`;
}

async function checkCursor(snapshot: PoolClient, cursor: Cursor, current: Edition): Promise<void> {
  if (cursor.issuedBy.version > current.version) {
    throw new Refusal(
      503,
      "This copy of the catalogue is behind the one that the cursor came from.",
    );
  }
  const known = await findEdition(snapshot, cursor.issuedBy.version);
  if (!known || !isSameEdition(known, cursor.issuedBy)) {
    throw new Refusal(410, "The cursor came from another catalogue. Start again without it.");
  }
}

export async function buildPage(
  snapshot: PoolClient,
  { since, cursor }: PageRequest,
): Promise<Body> {
  const edition = await servableVersion(snapshot);
  if (cursor) await checkCursor(snapshot, cursor, edition);

  const base = await findEdition(snapshot, since);
  const after = cursor?.after ?? endOf(since);
  const removedSince = cursor?.removedSince ?? (since || edition.version);
  const changes =
    base || since === 0
      ? await readChanges(snapshot, { after, removedSince, limit: MAX_CHANGES + 1 })
      : [];

  let taken = changes.slice(0, MAX_CHANGES);
  for (;;) {
    const last = taken.length < changes.length ? taken.at(-1) : undefined;
    const next = last ? writeCursor({ issuedBy: edition, removedSince, after: last }) : null;
    const text = writeJson({ ...edition, base, next }, taken);
    const gzipped = await compress(text);

    const excess = Math.max(gzipped.length / MAX_GZIPPED_BYTES, text.length / MAX_TEXT_LENGTH);
    if (excess <= 1 || taken.length === 1) return { edition, gzipped };
    taken = taken.slice(0, Math.max(1, Math.floor((taken.length / excess) * SHRINK_MARGIN)));
  }
}
