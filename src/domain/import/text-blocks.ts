const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const COMMA = 0x2c;

// A longer line is handed on in parts, so that memory stays flat whatever the file holds.
const LONGEST_LINE_BYTES = 512 * 1024;

/**
 * Decodes UTF-8 chunks into blocks of whole lines. Readers search a block for the few lines that
 * they want, which is far quicker than visiting every line.
 */
export async function* textBlocks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  let rest: Uint8Array = new Uint8Array();
  for await (const chunk of chunks) {
    const bytes = joinBytes([rest, chunk]);
    const end = blockEnd(bytes);
    rest = bytes.subarray(end);
    if (end > 0) yield decoder.decode(bytes.subarray(0, end));
  }
  if (rest.length > 0) yield decoder.decode(rest);
}

function blockEnd(bytes: Uint8Array): number {
  const after = (byte: number) => bytes.lastIndexOf(byte) + 1;
  const lineEnd = after(LINE_FEED) || after(CARRIAGE_RETURN);
  if (lineEnd > 0 || bytes.length < LONGEST_LINE_BYTES) return lineEnd;
  return after(COMMA) || bytes.length;
}

export function joinBytes(parts: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
