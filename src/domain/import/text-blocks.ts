import { joinBytes } from '@/domain/bytes';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const COMMA = 0x2c;

// Strings this small decode three times as fast as strings of 256 KB.
const BLOCK_BYTES = 16 * 1024;
// A longer line is handed on in parts, so that memory stays flat whatever the file holds.
const LONGEST_LINE_BYTES = 512 * 1024;

/**
 * Decodes UTF-8 chunks into blocks of whole lines. Readers search a block for the few lines that
 * they want, which is far quicker than visiting every line.
 */
export async function* textBlocks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  const decode = (bytes: Uint8Array) => withLineFeeds(decoder.decode(bytes));
  let rest: Uint8Array = new Uint8Array();
  for await (const chunk of chunks) {
    // Only the line that straddles two chunks is copied.
    const straddleEnd = rest.length > 0 ? chunk.indexOf(LINE_FEED) + 1 : 0;
    if (straddleEnd > 0) yield decode(joinBytes([rest, chunk.subarray(0, straddleEnd)]));
    rest = straddleEnd > 0 ? chunk.subarray(straddleEnd) : joinBytes([rest, chunk]);
    for (let end = blockEnd(rest); end > 0; end = blockEnd(rest)) {
      yield decode(rest.subarray(0, end));
      rest = rest.subarray(end);
    }
  }
  if (rest.length > 0) yield decode(rest);
}

/** Some Mac programs still end lines with a lone carriage return. */
function withLineFeeds(block: string): string {
  return block.includes('\n') ? block : block.replaceAll('\r', '\n');
}

/** Where the next block ends, or 0 if more bytes are needed first. */
function blockEnd(bytes: Uint8Array): number {
  const lineEnd = lastLineEnd(bytes.subarray(0, BLOCK_BYTES)) || lastLineEnd(bytes);
  if (lineEnd > 0 || bytes.length < LONGEST_LINE_BYTES) return lineEnd;
  return bytes.lastIndexOf(COMMA) + 1 || bytes.length;
}

function lastLineEnd(bytes: Uint8Array): number {
  return bytes.lastIndexOf(LINE_FEED) + 1 || bytes.lastIndexOf(CARRIAGE_RETURN) + 1;
}
