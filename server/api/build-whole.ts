import type { CatalogueVersion } from "@hakika/core/catalogue";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import type { PoolClient } from "pg";
import { readProductTexts } from "../db/read-catalogue";
import type { Body } from "./body";
import { servableVersion } from "./servable-version";

async function* writeJson(snapshot: PoolClient, version: CatalogueVersion): AsyncGenerator<string> {
  yield `${JSON.stringify(version).slice(0, -1)},"products":[`;
  let separator = "";
  for await (const texts of readProductTexts(snapshot)) {
    yield separator + texts.join(",");
    separator = ",";
  }
  yield "]}";
}

export async function buildWhole(snapshot: PoolClient): Promise<Body> {
  const edition = await servableVersion(snapshot);
  const gzipped = await pipeline(writeJson(snapshot, edition), createGzip(), buffer);
  return { edition, gzipped };
}
