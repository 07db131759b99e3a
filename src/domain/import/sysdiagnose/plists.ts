import { parse } from 'plist';
import type { ZodType } from 'zod';

/** An XML or binary plist. Null if it is damaged or has another shape: every member is optional. */
export function readPlist<Value>(plist: Uint8Array | string, shape: ZodType<Value>): Value | null {
  try {
    return shape.parse(parse(plist));
  } catch {
    return null;
  }
}
