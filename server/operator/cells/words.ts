import type { BatchNotice, Product } from "@hakika/core/product";
import type { Category } from "@hakika/core/vocabulary";
import { Fault, glossary, type Reader } from "./reader";

function wordReader<Value extends string>(spellings: Record<Value, string>): Reader<Value> {
  const valueOf = glossary(spellings);
  const unknown = new Fault(`is not one of ${Object.keys(spellings).join(", ")}`);
  return (text) => valueOf(text) ?? unknown;
}

export const readCategory = wordReader<Category>({
  drinks: "drink, beverage, beverages, boisson, boissons",
  medicines: "medicine, drug, drugs, pharmaceutical, pharmaceuticals, médicament, médicaments",
  cosmetics: "cosmetic, cosmétique, cosmétiques",
  household: "household product, household products, household goods",
});

// Words that may or may not call for a warning, such as expired or pending, are left to the operator.
export const readStatus = wordReader<Product["status"]>({
  active: "registered, approved, authorised, authorized, valid, actif",
  withdrawn: `withdrawal, recalled, recall, banned, prohibited, suspended, revoked, cancelled,
    canceled, deregistered, retiré, rappelé, interdit, suspendu`,
});

export const readNoticeKind = wordReader<BatchNotice["kind"]>({
  recalled: "recall, withdrawn, withdrawal, rappel, rappelé",
  falsified: "fake, counterfeit, counterfeited, falsifié, contrefait",
});
