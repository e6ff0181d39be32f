import { cataloguePageSchema } from "@hakika/core/catalogue";
import { once } from "node:events";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";
import * as v from "valibot";

/** Asks as an Android phone does, and counts the bytes that arrive, headers included. */
export async function ask(api, path, { method, headers } = {}) {
  const options = { method, agent: false, headers: { "accept-encoding": "gzip", ...headers } };
  const [reply] = await once(request(api.url + path, options).end(), "response");
  const { socket } = reply;
  const bytes = await buffer(reply);
  const text = String(
    bytes.length && reply.headers["content-encoding"] ? gunzipSync(bytes) : bytes,
  );
  return {
    status: reply.statusCode,
    headers: reply.headers,
    wireBytes: socket.bytesRead,
    body: text ? JSON.parse(text) : undefined,
  };
}

export const pagePath = (since, after) =>
  `/catalogue?since=${since}${after ? `&after=${after}` : ""}`;

export async function askAllPages(api, since, betweenPages) {
  const pages = [];
  do {
    if (pages.length > 0) await betweenPages?.(pages);
    const { body, wireBytes } = await ask(api, pagePath(since, pages.at(-1)?.next));
    pages.push({ ...v.parse(cataloguePageSchema, body), wireBytes });
  } while (pages.at(-1).next);
  return pages;
}

export function assemble(held, pages) {
  const byBarcode = new Map(held.map((product) => [product.barcode, product]));
  for (const { products, removed } of pages) {
    for (const barcode of removed) byBarcode.delete(barcode);
    for (const product of products) byBarcode.set(product.barcode, product);
  }
  const { version, updatedAt, productCount } = pages.at(-1);
  const products = [...byBarcode.keys()].sort().map((barcode) => byBarcode.get(barcode));
  return { version, updatedAt, productCount, products };
}
