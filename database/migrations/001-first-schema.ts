// Only rows that the app never holds in memory are deleted by cascade, since a
// commit cannot report those.
export const FIRST_SCHEMA = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL
);

CREATE TABLE units (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  baseUnitId TEXT REFERENCES units DEFERRABLE INITIALLY DEFERRED,
  factorToBase REAL NOT NULL CHECK (factorToBase > 0)
);

CREATE TABLE products (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  categoryId TEXT NOT NULL REFERENCES categories,
  defaultUnitId TEXT REFERENCES units
);

CREATE TABLE productSynonyms (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  productId TEXT NOT NULL REFERENCES products
);

CREATE TABLE unitSynonyms (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  unitId TEXT NOT NULL REFERENCES units,
  factor REAL NOT NULL CHECK (factor > 0)
);

CREATE TABLE cookbooks (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  originId TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);

CREATE TABLE recipes (
  id TEXT PRIMARY KEY,
  cookbookId TEXT NOT NULL REFERENCES cookbooks ON DELETE CASCADE,
  originId TEXT,
  name TEXT NOT NULL,
  servings INTEGER NOT NULL CHECK (servings BETWEEN 1 AND 50),
  instructionsHtml TEXT NOT NULL,
  instructionImages TEXT NOT NULL,
  sourceType TEXT NOT NULL
    CHECK (sourceType IN ('web', 'book', 'magazine', 'photo', 'none')),
  sourceText TEXT NOT NULL,
  sourceUrl TEXT,
  sourcePhoto TEXT,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX recipesByCookbook ON recipes (cookbookId);

CREATE TABLE ingredients (
  id TEXT PRIMARY KEY,
  recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
  productId TEXT NOT NULL REFERENCES products,
  quantity REAL CHECK (quantity > 0),
  unitId TEXT REFERENCES units,
  note TEXT NOT NULL,
  position INTEGER NOT NULL
);
CREATE INDEX ingredientsByRecipe ON ingredients (recipeId, position);
CREATE INDEX ingredientsByProduct ON ingredients (productId);

CREATE TABLE plans (
  id TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('draft', 'listed', 'shopping', 'done'))
);
CREATE UNIQUE INDEX onePlanInProgress ON plans (status <> 'done')
  WHERE status <> 'done';

CREATE TABLE planEntries (
  id TEXT PRIMARY KEY,
  planId TEXT NOT NULL REFERENCES plans,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL,
  recipeId TEXT REFERENCES recipes ON DELETE CASCADE,
  servings INTEGER CHECK (servings BETWEEN 1 AND 50),
  productId TEXT REFERENCES products,
  quantity REAL CHECK (quantity > 0),
  unitId TEXT REFERENCES units,
  note TEXT NOT NULL,
  CHECK (
    kind = 'recipe' AND recipeId IS NOT NULL AND servings IS NOT NULL
    OR kind = 'good' AND productId IS NOT NULL
  )
);
CREATE INDEX entriesByPlan ON planEntries (planId, position);
CREATE INDEX entriesByRecipe ON planEntries (recipeId);

CREATE TABLE listLines (
  id TEXT PRIMARY KEY,
  planId TEXT NOT NULL REFERENCES plans,
  productId TEXT NOT NULL REFERENCES products,
  unitId TEXT REFERENCES units,
  requiredQty REAL CHECK (requiredQty >= 0),
  ownQty REAL CHECK (ownQty >= 0),
  stockQty REAL NOT NULL CHECK (stockQty >= 0),
  boughtQty REAL NOT NULL CHECK (boughtQty >= 0),
  lastTickQty REAL NOT NULL CHECK (lastTickQty >= 0),
  status TEXT NOT NULL
    CHECK (status IN ('open', 'ticked', 'unavailable', 'removed')),
  isDeleted TEXT NOT NULL,
  isCleared TEXT NOT NULL,
  needs TEXT NOT NULL
);
CREATE INDEX linesByPlan ON listLines (planId);

CREATE TABLE stores (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  isPreferred TEXT NOT NULL,
  categoryOrder TEXT NOT NULL
);

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  planId TEXT NOT NULL REFERENCES plans,
  productId TEXT NOT NULL REFERENCES products,
  quantity REAL CHECK (quantity > 0),
  unitId TEXT REFERENCES units,
  dueAt INTEGER NOT NULL,
  notificationId TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'fired', 'cancelled')),
  awaitsAnswer TEXT NOT NULL
);

CREATE TABLE sites (
  id TEXT PRIMARY KEY,
  host TEXT NOT NULL UNIQUE,
  parserKey TEXT NOT NULL,
  autoRecognise TEXT NOT NULL
);
`
