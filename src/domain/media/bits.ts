function countBitsOfEveryWord(): Uint8Array {
  const counts = new Uint8Array(2 ** 16);
  for (let word = 1; word < counts.length; word++) counts[word] = counts[word >> 1]! + (word & 1);
  return counts;
}

/** The set bits of each 16-bit word. Without a JIT, looking up beats counting. */
export const BIT_COUNTS = countBitsOfEveryWord();
