import type { Product } from "@hakika/core/product";
import type { Code } from "@/types/history";
import { formatDate } from "./dates";
import { CATEGORY_NAMES, countryName } from "./names";

export type Detail = [label: string, value: string];

export function productName(product: Product | undefined): string {
  return product?.name ?? "Unknown product";
}

export function listDetails({ barcode, pack }: Code, product: Product | undefined): Detail[] {
  const details: [string, string | null | undefined][] = [
    ["Brand", product?.brand],
    ["Manufacturer", product?.manufacturer],
    ["Origin", product && countryName(product.originCountry)],
    ["Batch", pack.batch],
    ["Expiry", pack.expiry && formatDate(pack.expiry)],
    ["Serial", pack.serial],
    ["Category", product && CATEGORY_NAMES[product.category]],
    ["Pack size", product?.packSize],
    ["Barcode", barcode],
    ["Listed for sale in", product?.markets.map(countryName).join(", ")],
  ];
  return details.filter((detail): detail is Detail => Boolean(detail[1]));
}
