// No foreign key: a record whose product or cookbook is gone is ignored, and
// holds again if that is undone.
export const ORIGINS = `
CREATE TABLE origins (
  id TEXT PRIMARY KEY,
  localId TEXT NOT NULL
);
`
