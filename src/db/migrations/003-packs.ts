export const packs = `
  ALTER TABLE history ADD COLUMN pack TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE history ADD COLUMN today TEXT NOT NULL DEFAULT '';
  UPDATE history SET today = date(max(scanned_at, catalogue_date));
`;
