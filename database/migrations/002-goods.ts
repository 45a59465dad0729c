export const GOODS = `
ALTER TABLE products ADD equivalents TEXT NOT NULL DEFAULT '[]';
ALTER TABLE products ADD isStaple TEXT NOT NULL DEFAULT 'null';

ALTER TABLE ingredients ADD size TEXT NOT NULL DEFAULT 'null';
ALTER TABLE ingredients ADD section TEXT NOT NULL DEFAULT '';

ALTER TABLE planEntries ADD size TEXT NOT NULL DEFAULT 'null';
ALTER TABLE planEntries ADD isOneOff TEXT NOT NULL DEFAULT 'false';
ALTER TABLE planEntries ADD isDismissed TEXT NOT NULL DEFAULT 'false';
ALTER TABLE planEntries ADD tripId TEXT;

ALTER TABLE plans ADD isCombining TEXT NOT NULL DEFAULT 'null';
ALTER TABLE plans ADD sharedTrips TEXT NOT NULL DEFAULT '[]';

ALTER TABLE listLines ADD ownBaseQty REAL NOT NULL DEFAULT 0;
ALTER TABLE listLines ADD additions TEXT NOT NULL DEFAULT '[]';
ALTER TABLE listLines ADD typedStockQty REAL NOT NULL DEFAULT 0;
ALTER TABLE listLines ADD droppedQty REAL NOT NULL DEFAULT 0;
ALTER TABLE listLines ADD lastDropQty REAL NOT NULL DEFAULT 0;
ALTER TABLE listLines ADD boughtFor TEXT NOT NULL DEFAULT '{}';
ALTER TABLE listLines ADD isUnavailable TEXT NOT NULL DEFAULT 'false';
ALTER TABLE listLines ADD buying TEXT NOT NULL
  DEFAULT '{"part":"","pack":null,"isEstimate":false,"note":"","staple":null}';

ALTER TABLE reminders ADD lineId TEXT;
ALTER TABLE reminders ADD heldQty REAL;
ALTER TABLE reminders ADD heldFor TEXT NOT NULL DEFAULT '[{"tripId":null,"share":1}]';
ALTER TABLE reminders ADD size TEXT NOT NULL DEFAULT 'null';
ALTER TABLE reminders ADD note TEXT NOT NULL DEFAULT '';
ALTER TABLE reminders ADD isResting TEXT NOT NULL DEFAULT 'false';

-- No foreign key: a record whose product or cookbook is gone is ignored, and
-- holds again if that is undone.
CREATE TABLE origins (
  id TEXT PRIMARY KEY,
  localId TEXT NOT NULL
);

CREATE VIEW roots AS
  WITH RECURSIVE chain (id, rootId, factor) AS (
    SELECT NULL, NULL, 1.0
    UNION ALL SELECT id, id, 1.0 FROM units WHERE baseUnitId IS NULL
    UNION ALL SELECT u.id, rootId, factorToBase * factor
      FROM units u JOIN chain ON baseUnitId = chain.id
  ) SELECT * FROM chain;

-- An own quantity lapsed with the last need, and gave a line without an amount a count.
UPDATE listLines SET ownQty = NULL WHERE needs = '[]';
UPDATE listLines SET requiredQty = 0 WHERE requiredQty IS NULL AND ownQty IS NOT NULL;

UPDATE listLines SET
  ownBaseQty = coalesce(requiredQty, 0),
  typedStockQty = stockQty,
  isUnavailable = iif(status = 'unavailable', 'true', 'false'),
  droppedQty = iif(isDeleted = 'true' AND needs <> '[]',
    max(0, coalesce(ownQty, requiredQty, 1) - stockQty - boughtQty), 0),
  buying = json_set(buying, '$.note', coalesce((
    SELECT group_concat(note, ', ')
    FROM (SELECT DISTINCT value ->> 'note' AS note FROM json_each(needs)) WHERE note <> ''
  ), '')),
  needs = (
    SELECT json_group_array(json_set(value,
      '$.size', NULL, '$.tripId', NULL, '$.isOneOff', json('false'), '$.worth', coalesce(
      (value ->> 'quantity')
        * (SELECT factor FROM roots WHERE roots.id IS value ->> 'unitId')
        / (SELECT factor FROM roots WHERE roots.id IS unitId),
      requiredQty IS NULL AND value ->> 'recipeName' IS NULL
    ))) FROM json_each(needs)
  );

-- A line without an amount counted as one, and now counts its goods.
UPDATE listLines SET (stockQty, boughtQty, lastTickQty, droppedQty) = (
  SELECT stockQty * n, boughtQty * n, lastTickQty * n, droppedQty * n
  FROM (SELECT max(1, total(value ->> 'worth')) AS n FROM json_each(needs))
) WHERE requiredQty IS NULL;

UPDATE reminders SET heldQty = quantity, lineId = (
  SELECT l.id FROM listLines l JOIN plans p ON p.id = l.planId
  WHERE p.status <> 'done' AND l.status = 'unavailable'
    AND l.planId = reminders.planId AND l.productId = reminders.productId
    AND (l.requiredQty IS NULL) = (reminders.quantity IS NULL)
    AND (SELECT rootId FROM roots WHERE roots.id IS l.unitId)
      IS (SELECT rootId FROM roots WHERE roots.id IS reminders.unitId)
);

DROP VIEW roots;
`
