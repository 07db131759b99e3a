export const storageSnapshots = `
CREATE TABLE storageSnapshot (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE,
  totalBytes INTEGER NOT NULL,
  freeBytes INTEGER NOT NULL,
  photosBytes INTEGER,
  videosBytes INTEGER
) STRICT;
`;
