export const charging = `
CREATE TABLE chargeSession (
  id TEXT PRIMARY KEY,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER,
  state TEXT NOT NULL,
  isOfThisPhone INTEGER NOT NULL DEFAULT 1,
  chargerName TEXT,
  referenceRecordId TEXT REFERENCES batteryRecord ON DELETE SET NULL,
  capacityMah INTEGER,
  voltageMv INTEGER,
  voltageMinMv INTEGER,
  voltageMaxMv INTEGER,
  startLevelPct INTEGER,
  endLevelPct INTEGER,
  avgPctPerMin REAL,
  uncertainty REAL,
  estCurrentMa REAL,
  estPowerW REAL,
  measuredCurrentMa REAL
) STRICT;
CREATE INDEX chargeSessionByDate ON chargeSession (startedAt);
CREATE INDEX chargeSessionByRecord ON chargeSession (referenceRecordId);

CREATE TABLE chargeSample (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES chargeSession ON DELETE CASCADE,
  at INTEGER NOT NULL,
  levelPct INTEGER NOT NULL,
  plugged INTEGER NOT NULL,
  afterBackground INTEGER NOT NULL,
  measuredCurrentMa REAL
) STRICT;
CREATE INDEX chargeSampleBySession ON chargeSample (sessionId, at);
`;
