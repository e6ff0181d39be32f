import type { ReferenceSource } from "@/api/reference-source";

const DELAY_MS = 800;

/** Knows one barcode, and is slow enough to show that the verdict does not wait for it. */
export const referenceStandIn: ReferenceSource = {
  async lookup(barcode) {
    await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    return barcode === "3600523417193" ? { name: "Gentle Shampoo", brand: "Acme" } : undefined;
  },
};
