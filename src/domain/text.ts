/** The name itself, or with the first number after it that makes it differ from those taken. */
export function unusedName(name: string, taken: string[]): string {
  let candidate = name;
  for (let number = 2; taken.includes(candidate); number++) candidate = `${name} (${number})`;
  return candidate;
}

/** Joins the parts that are there, as in "90.0% · 412 cycles". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
