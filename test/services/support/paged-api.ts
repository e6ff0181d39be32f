import { versionOf } from "../../support/catalogue";

/** Stands in for a server that went from one catalogue to another, and records what it is asked. */
export function pagedApi(before, after, { pageSize = 2, tamper = (page, _index) => page } = {}) {
  const oldRows = new Set(before.products.map((row) => JSON.stringify(row)));
  const kept = new Set(after.products.map(({ barcode }) => barcode));
  const delta = [
    ...after.products.filter((row) => !oldRows.has(JSON.stringify(row))),
    ...before.products.map(({ barcode }) => barcode).filter((barcode) => !kept.has(barcode)),
  ];

  return {
    getVersion: jest.fn(async () => versionOf(after)),
    getCatalogue: jest.fn(async ({ since, after: cursor = "0" }) => {
      const changes = since === 0 ? after.products : delta;
      const index = Number(cursor);
      const rows = changes.slice(index * pageSize, (index + 1) * pageSize);
      const page = {
        ...versionOf(after),
        base: since === 0 ? null : versionOf(before),
        products: rows.filter((row) => row.barcode),
        removed: rows.filter((row) => !row.barcode),
        next: (index + 1) * pageSize < changes.length ? String(index + 1) : null,
      };
      return tamper(page, index);
    }),
  };
}

export const requestsTo = (api) => api.getCatalogue.mock.calls.map(([request]) => request);
