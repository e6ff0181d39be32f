import * as v from "valibot";
import type { Reference } from "@/types/history";
import { getJson, type Limits } from "./client";

const OPEN_BEAUTY_FACTS = "https://world.openbeautyfacts.org";
const LIMITS: Limits = { milliseconds: 5000, bytes: 100_000 };
const MAX_TEXT_LENGTH = 120;
const ENTITIES: Record<string, string> = { "&quot;": '"', "&lt;": "<", "&gt;": ">", "&amp;": "&" };

const replySchema = v.object({
  status: v.picklist([0, 1]),
  product: v.nullish(
    v.object({ product_name: v.nullish(v.string()), brands: v.nullish(v.string()) }),
  ),
});

export interface ReferenceSource {
  /** Undefined when the source does not know the barcode. Rejects when it could not be asked. */
  lookup(barcode: string): Promise<Reference | undefined>;
}

// Anyone can edit the source, so its text is flattened to one short line.
function tidy(text: string | null | undefined): string | undefined {
  const line = (text ?? "")
    .replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity)
    .replace(/[\s\p{Cc}\p{Cf}]+/gu, " ")
    .trim();
  return [...line].slice(0, MAX_TEXT_LENGTH).join("") || undefined;
}

export function createOpenBeautyFacts(
  userAgent: string | undefined,
  baseURL: string = OPEN_BEAUTY_FACTS,
): ReferenceSource {
  return {
    async lookup(barcode) {
      const reply = await getJson(
        LIMITS,
        `/api/v2/product/${barcode}.json?fields=product_name,brands`,
        {
          baseURL,
          // A phone's HTTP cache would keep the barcode after its history is cleared.
          headers: userAgent ? { "User-Agent": userAgent, "Cache-Control": "no-store" } : {},
          // An unknown product is a 404 with a JSON body.
          validateStatus: (status) => status === 200 || status === 404,
        },
      );
      const { status, product } = v.parse(replySchema, reply);
      const name = tidy(product?.product_name);
      const brand = tidy(product?.brands?.replace(/,/g, ", "));
      return status === 1 && (name || brand) ? { name, brand } : undefined;
    },
  };
}
