import { negotiate } from "@fastify/accept-negotiator";
import type { CatalogueVersion, Edition } from "@hakika/core/catalogue";
import type { FastifyReply } from "fastify";
import { createGunzip } from "node:zlib";

/** Only the compressed form is kept, since every phone asks for it. */
export interface Body {
  edition: Edition;
  gzipped: Buffer;
}

// A CDN may answer for one second, which caps the load whatever the number of phones.
// A phone's own cache must ask every time, or it could hide a recall.
const CACHE_CONTROL = "public, max-age=0, s-maxage=1, must-revalidate";

/** Labels the reply with its edition, and says whether the caller already holds that one. */
function labelAndCompare(reply: FastifyReply, { version, updatedAt }: Edition): boolean {
  const tag = `"${version}-${Date.parse(updatedAt)}"`;
  reply.header("etag", `W/${tag}`).header("cache-control", CACHE_CONTROL);
  return reply.request.headers["if-none-match"]?.includes(tag) ?? false;
}

export function sendVersion(reply: FastifyReply, version: CatalogueVersion): FastifyReply {
  return labelAndCompare(reply, version) ? reply.code(304).send() : reply.send(version);
}

export function sendBody(reply: FastifyReply, { edition, gzipped }: Body): FastifyReply {
  reply.header("vary", "accept-encoding");
  if (labelAndCompare(reply, edition)) return reply.code(304).send();

  reply.type("application/json; charset=utf-8");
  return negotiate(reply.request.headers["accept-encoding"] ?? "", ["gzip"])
    ? reply.header("content-encoding", "gzip").send(gzipped)
    : reply.send(createGunzip().end(gzipped));
}
