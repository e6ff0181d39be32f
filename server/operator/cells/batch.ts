import { batchNoticeSchema } from "@hakika/core/product";
import { Fault, ROUNDED, SCIENTIFIC, type Reader } from "./reader";
import { textReader } from "./text";

const NO_ONE_BATCH =
  /^(all|any|every|various|multiple|several|none|nil|not|unknown|unspecified|tous)( |\.?$)/i;
const SEVERAL = /[,;|&*\n]|\s(and|or|to|through|et|à|[-–—/+])\s|\sonwards?$/i;
// Two long parts that start alike, such as AB2101/AB2102.
const SIBLINGS = /^(\w{3})\w+[ /\p{Dash}]\1\w+/u;
const ANNOTATED = /^(batch(es)?|lots?|b\/n)[\s:#]|\s(\(|exp|mfg)/i;

const readBatchText = textReader(batchNoticeSchema.entries.batch);

/** A notice on anything but one batch number would match no pack, and so warn nobody. */
export const readBatch: Reader<string> = (text, cell) => {
  if (SCIENTIFIC.test(text)) return ROUNDED;
  if (cell instanceof Date) {
    return new Fault("was turned into a date. Format the column as text and enter it again");
  }
  if (NO_ONE_BATCH.test(text)) {
    return new Fault("names no single batch. If every batch is affected, withdraw the product");
  }
  if (SEVERAL.test(String(cell).trim()) || SIBLINGS.test(text)) {
    return new Fault("looks like a list or range of batches. Give each batch a row of its own");
  }
  if (ANNOTATED.test(text)) return new Fault("has a label or remark. Keep only the batch number");
  return readBatchText(text, cell);
};
