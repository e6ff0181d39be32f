// Two equal sets of tables: one answers checks while the other fills, then they trade names.
// Indexes and triggers keep their own names through that, so they carry only a letter.
const productTables = (prefix: string, letter: string): string => `
  CREATE TABLE ${prefix}products (
    gtin INTEGER PRIMARY KEY,
    facets INTEGER NOT NULL,
    sort_key TEXT NOT NULL,
    words TEXT NOT NULL,
    json TEXT NOT NULL
  );
  CREATE INDEX products_${letter}_by_name ON ${prefix}products (sort_key, gtin, facets);

  CREATE TABLE ${prefix}product_words (
    word TEXT NOT NULL,
    gtin INTEGER NOT NULL,
    facets INTEGER NOT NULL,
    overlap INTEGER NOT NULL,
    PRIMARY KEY (word, gtin)
  ) WITHOUT ROWID;

  CREATE TABLE ${prefix}product_counts (facets INTEGER PRIMARY KEY, count INTEGER NOT NULL);

  CREATE TRIGGER products_${letter}_added AFTER INSERT ON ${prefix}products BEGIN
    INSERT INTO ${prefix}product_words
      SELECT key, new.gtin, new.facets, value FROM json_each(new.words);
    INSERT INTO ${prefix}product_counts VALUES (new.facets, 1)
      ON CONFLICT (facets) DO UPDATE SET count = count + 1;
  END;

  CREATE TRIGGER products_${letter}_removed AFTER DELETE ON ${prefix}products BEGIN
    DELETE FROM ${prefix}product_words
      WHERE gtin = old.gtin AND word IN (SELECT key FROM json_each(old.words));
    UPDATE ${prefix}product_counts SET count = count - 1 WHERE facets = old.facets;
  END;
`;

export const catalogue: string = `
  CREATE TABLE catalogue (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    version INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  );
  ${productTables("", "a")}
  ${productTables("next_", "b")}

  CREATE TABLE staged_changes (gtin INTEGER PRIMARY KEY, version INTEGER NOT NULL);
  CREATE TABLE download (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    json TEXT NOT NULL
  );
`;
