export const media = `
CREATE TABLE mediaItem (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL,
  fileName TEXT,
  takenAt INTEGER,
  modifiedAt INTEGER,
  widthPx INTEGER,
  heightPx INTEGER,
  durationMs INTEGER,
  isFavourite INTEGER NOT NULL,
  isScreenCapture INTEGER NOT NULL,
  isCloudOnly INTEGER NOT NULL,
  bytes INTEGER,
  digest TEXT,
  rankAmongSimilar INTEGER NOT NULL,
  rankAmongCopies INTEGER NOT NULL,
  wasKept INTEGER NOT NULL,
  staleness TEXT
) STRICT;
CREATE INDEX mediaItemByDate ON mediaItem (takenAt);
CREATE INDEX mediaItemStale ON mediaItem (staleness) WHERE staleness IS NOT NULL;

CREATE TABLE mediaPicture (
  itemKey INTEGER PRIMARY KEY REFERENCES mediaItem ON DELETE CASCADE,
  hash TEXT NOT NULL,
  sharpness REAL,
  sketch BLOB
) STRICT;

CREATE TABLE mediaComparison (
  lowKey INTEGER NOT NULL REFERENCES mediaItem ON DELETE CASCADE,
  highKey INTEGER NOT NULL REFERENCES mediaItem ON DELETE CASCADE,
  likeness REAL NOT NULL,
  isLink INTEGER NOT NULL,
  PRIMARY KEY (lowKey, highKey)
) STRICT, WITHOUT ROWID;
CREATE INDEX mediaComparisonByHighKey ON mediaComparison (highKey);

CREATE TABLE mediaFinding (
  position INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  itemKey INTEGER NOT NULL REFERENCES mediaItem ON DELETE CASCADE,
  keeperKey INTEGER REFERENCES mediaItem ON DELETE CASCADE,
  groupKey TEXT,
  month TEXT,
  UNIQUE (itemKey, kind)
) STRICT;
CREATE INDEX mediaFindingByKind ON mediaFinding (kind);
CREATE INDEX mediaFindingByKeeper ON mediaFinding (keeperKey, kind);

CREATE TABLE mediaScan (
  scannedAt INTEGER NOT NULL,
  isComplete INTEGER NOT NULL,
  isLimited INTEGER NOT NULL,
  itemCount INTEGER NOT NULL,
  scannedCount INTEGER NOT NULL,
  skippedCount INTEGER NOT NULL
) STRICT;
`;
