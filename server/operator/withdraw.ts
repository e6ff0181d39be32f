import type { Pool } from "pg";
import { readVersion } from "../db/editions";
import { asOnlyEditor, findProducts, saveProducts } from "./store";
import { say } from "./terminal";

export async function withdraw(pool: Pool, barcode: string, reason: string): Promise<void> {
  const lines = await asOnlyEditor(pool, async (client) => {
    const product = (await findProducts(client, [barcode])).get(barcode);
    if (!product) {
      throw new Error(
        `${barcode} is not in the catalogue. To warn of it, import it with status withdrawn.`,
      );
    }
    const oldReason = product.status === "withdrawn" ? product.statusReason : undefined;
    if (oldReason === reason) {
      return [`${barcode} ${product.name} is already withdrawn for that reason. Nothing changed.`];
    }

    await saveProducts(client, [{ ...product, status: "withdrawn", statusReason: reason }]);
    const { version } = await readVersion(client);
    return [
      `Withdrawn ${barcode} ${product.name}: ${reason}`,
      ...(oldReason ? [`This replaces the earlier reason: ${oldReason}`] : []),
      `Saved as version ${version}.`,
    ];
  });
  say(lines);
}
