export const battery = `
CREATE TABLE device (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  isThisPhone INTEGER NOT NULL,
  designCapacityMah INTEGER NOT NULL,
  designSource TEXT NOT NULL,
  ratedCycles INTEGER,
  batteryReplacedAt INTEGER
) STRICT;
CREATE UNIQUE INDEX onlyOneThisPhone ON device (isThisPhone) WHERE isThisPhone;

CREATE TABLE batteryRecord (
  id TEXT PRIMARY KEY,
  deviceId TEXT NOT NULL REFERENCES device ON DELETE CASCADE,
  importedAt INTEGER NOT NULL,
  measuredAt INTEGER NOT NULL,
  source TEXT NOT NULL,
  sourceFileName TEXT NOT NULL,
  signature TEXT,
  designCapacityMah INTEGER NOT NULL,
  designSource TEXT NOT NULL,
  fullChargeCapacityMah INTEGER NOT NULL,
  capacityMethod TEXT NOT NULL,
  cycleCount INTEGER,
  systemHealthPct REAL,
  voltageMv INTEGER,
  voltageMinMv INTEGER,
  voltageMaxMv INTEGER,
  temperatureC REAL,
  operatingHours REAL
) STRICT;
CREATE INDEX batteryRecordByDate ON batteryRecord (deviceId, measuredAt, importedAt);

CREATE TABLE usageSample (
  id TEXT PRIMARY KEY,
  recordId TEXT NOT NULL REFERENCES batteryRecord ON DELETE CASCADE,
  deviceId TEXT NOT NULL REFERENCES device ON DELETE CASCADE,
  day TEXT NOT NULL,
  scenario TEXT NOT NULL,
  startAt INTEGER NOT NULL,
  endAt INTEGER NOT NULL,
  levelDropPct REAL NOT NULL
) STRICT;
CREATE INDEX usageSampleByDay ON usageSample (deviceId, day);
CREATE INDEX usageSampleByRecord ON usageSample (recordId);
`;
