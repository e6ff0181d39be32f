import { formatDate } from "./dates";

const SENTENCES = {
  storage:
    "Hakika could not use its storage on this phone. Nothing was deleted. Free some space and try again.",
  newer_storage:
    "This data was saved by a newer Hakika. Nothing was deleted. Update the app to open it.",
  other_tab: "Hakika is open in another tab. Close that tab and try again.",
  no_catalogue: "The product list could not be loaded, so nothing can be checked yet.",
} as const;

/** A failure that has its own sentence for the user. */
export class KnownError extends Error {
  constructor(kind: keyof typeof SENTENCES, cause?: unknown) {
    super(SENTENCES[kind], { cause });
  }
}

export function explain(error: unknown): string {
  return error instanceof KnownError ? error.message : SENTENCES.storage;
}

/** Whatever went wrong with an update, what matters to the user is which list still answers. */
export function explainFailedUpdate(catalogueDate: string | undefined): string {
  return catalogueDate
    ? `No connection; using catalogue from ${formatDate(catalogueDate)}`
    : "No connection; catalogue not loaded";
}
