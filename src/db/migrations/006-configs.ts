export const configs = `
CREATE TABLE deviceConfig (
  id TEXT PRIMARY KEY,
  importedAt INTEGER NOT NULL,
  label TEXT NOT NULL,
  entries TEXT NOT NULL
) STRICT;
`;
