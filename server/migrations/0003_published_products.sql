-- As JavaScript's toISOString writes it, whatever the connection's time zone and date style.
CREATE FUNCTION iso_timestamp(moment timestamptz) RETURNS text
LANGUAGE sql STABLE
RETURN to_char(moment AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Each product as phones receive it. It is text, so that the API passes it on without parsing it.
CREATE VIEW published_products AS
SELECT barcode, json_strip_nulls(json_build_object(
  'barcode', barcode,
  'name', name,
  'brand', brand,
  'manufacturer', manufacturer,
  'originCountry', origin_country,
  'category', category,
  'packSize', pack_size,
  'markets', markets,
  'status', status,
  'statusReason', status_reason,
  'updatedAt', iso_timestamp(updated_at),
  'batchNotices', (
    SELECT json_agg(json_build_object(
      'batch', batch,
      'kind', kind,
      'authority', authority,
      'reference', reference,
      'issuedOn', issued_on,
      'reason', reason
    ) ORDER BY entry_order, batch)
    FROM batch_notices WHERE batch_notices.barcode = products.barcode
  )
))::text AS product
FROM products JOIN product_stamps USING (barcode);
