import type { Category } from "@hakika/core/vocabulary";
import type { IconName } from "./fonts";

export const CATEGORY_ICONS: Record<Category, IconName> = {
  drinks: "wine-outline",
  medicines: "medkit-outline",
  cosmetics: "sparkles-outline",
  household: "basket-outline",
};
