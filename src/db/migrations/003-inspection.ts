export const inspection = `
CREATE TABLE testSession (
  id TEXT PRIMARY KEY,
  startedAt INTEGER NOT NULL,
  state TEXT NOT NULL,
  isOfThisPhone INTEGER NOT NULL,
  autoInfo TEXT NOT NULL
) STRICT;
CREATE INDEX testSessionByDate ON testSession (startedAt);
CREATE INDEX testSessionByState ON testSession (state, startedAt);

CREATE TABLE testItemResult (
  sessionId TEXT NOT NULL REFERENCES testSession ON DELETE CASCADE,
  item TEXT NOT NULL,
  result TEXT NOT NULL,
  note TEXT NOT NULL,
  testedAt INTEGER,
  PRIMARY KEY (sessionId, item)
) STRICT;
`;
