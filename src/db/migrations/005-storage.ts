export const storageSnapshots = `
CREATE TABLE storageSnapshot (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE,
  isOfThisPhone INTEGER NOT NULL DEFAULT 1,
  totalBytes INTEGER NOT NULL,
  freeBytes INTEGER NOT NULL,
  photosBytes INTEGER,
  videosBytes INTEGER
) STRICT;
`;
