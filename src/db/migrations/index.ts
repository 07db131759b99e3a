import { battery } from './001-battery';
import { charging } from './002-charging';
import { inspection } from './003-inspection';
import { media } from './004-media';
import { storageSnapshots } from './005-storage';
import { configs } from './006-configs';

/** A database's `user_version` counts how many of these it has had. Never edit a released one. */
export const MIGRATIONS = [battery, charging, inspection, media, storageSnapshots, configs];
