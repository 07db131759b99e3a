/** Joins the parts that are there, as in "90.0% · 412 cycles". */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
