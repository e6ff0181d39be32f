export const history = `
  CREATE TABLE history (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    barcode TEXT NOT NULL,
    method TEXT NOT NULL,
    verdict TEXT NOT NULL,
    search_text TEXT NOT NULL,
    country TEXT NOT NULL,
    scanned_at TEXT NOT NULL,
    catalogue_date TEXT NOT NULL,
    snapshot TEXT,
    reference_name TEXT,
    reference_brand TEXT,
    dismissed_alerts TEXT NOT NULL DEFAULT '[]'
  );
  CREATE INDEX history_by_barcode ON history (barcode);

  CREATE TABLE reference_lookups (
    barcode TEXT PRIMARY KEY,
    name TEXT,
    brand TEXT,
    found INTEGER NOT NULL,
    answered INTEGER NOT NULL,
    fetched_at TEXT NOT NULL
  ) WITHOUT ROWID;

  -- The cache would otherwise be a second history.
  CREATE TRIGGER history_removed AFTER DELETE ON history BEGIN
    DELETE FROM reference_lookups WHERE barcode = old.barcode;
  END;
`;
