import { z } from 'zod';

export const LONGEST_NAME = 60;

export const nameForm = z.object({ name: z.string().trim().min(1, 'Enter a name.') });

/** The name itself, or with the first number after it that makes it differ from those taken. */
export function unusedName(name: string, taken: string[]): string {
  let candidate = name;
  for (let number = 2; taken.includes(candidate); number++) candidate = `${name} (${number})`;
  return candidate;
}
