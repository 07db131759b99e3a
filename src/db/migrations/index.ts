import { battery } from './001-battery';

/** A database's `user_version` counts how many of these it has had. Never edit a released one. */
export const MIGRATIONS = [battery];
