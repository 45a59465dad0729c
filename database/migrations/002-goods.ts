export const GOODS = `
ALTER TABLE products ADD equivalents TEXT NOT NULL DEFAULT '[]';
ALTER TABLE products ADD isStaple TEXT NOT NULL DEFAULT 'null';

ALTER TABLE ingredients ADD size TEXT NOT NULL DEFAULT 'null';
ALTER TABLE ingredients ADD section TEXT NOT NULL DEFAULT '';

ALTER TABLE planEntries ADD size TEXT NOT NULL DEFAULT 'null';
ALTER TABLE planEntries ADD isOneOff TEXT NOT NULL DEFAULT 'false';
ALTER TABLE planEntries ADD isDismissed TEXT NOT NULL DEFAULT 'false';

UPDATE listLines SET needs = (
  SELECT json_group_array(json_set(value, '$.size', NULL)) FROM json_each(needs)
);
`
