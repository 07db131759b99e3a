import { createTarDecoder } from 'modern-tar';
import { ArchiveError } from '@/ports/archives';

const TAR_MAGIC = 'ustar';
const TAR_MAGIC_OFFSET = 257;

interface TarMember {
  path: string;
  /** Can be read until the next member is asked for. What is left unread is skipped. */
  open(): AsyncIterable<Uint8Array>;
}

/** The members of a tar stream. However the loop ends, `chunks` is closed by then. */
export async function* tarMembers(chunks: AsyncGenerator<Uint8Array>): AsyncGenerator<TarMember> {
  try {
    const first = await chunks.next();
    if (first.done || !opensLikeTar(first.value)) throw new ArchiveError('unrelated');
    // Only a strict decoder reports an archive that ends early.
    const entries = streamOf(first.value, chunks).pipeThrough(createTarDecoder({ strict: true }));
    for await (const { header, body } of valuesOf(entries)) {
      yield { path: header.name, open: () => valuesOf(body) };
      await skipRest(body);
    }
  } finally {
    await chunks.return(undefined);
  }
}

function opensLikeTar(head: Uint8Array): boolean {
  const magic = head.subarray(TAR_MAGIC_OFFSET, TAR_MAGIC_OFFSET + TAR_MAGIC.length);
  return new TextDecoder().decode(magic) === TAR_MAGIC;
}

function streamOf(first: Uint8Array, rest: AsyncIterator<Uint8Array>): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start: (controller) => controller.enqueue(first),
    async pull(controller) {
      const next = await rest.next();
      if (next.done) controller.close();
      else controller.enqueue(next.value);
    },
  });
}

async function* valuesOf<Value>(stream: ReadableStream<Value>): AsyncGenerator<Value> {
  const reader = stream.getReader();
  try {
    for (;;) {
      const next = await reader.read().catch(throwAsArchiveError);
      if (next.done) return;
      yield next.value;
    }
  } finally {
    reader.releaseLock();
  }
}

/** Not `cancel()`: the decoder reads ahead, and would drop a later member's body instead. */
async function skipRest(body: ReadableStream<Uint8Array>): Promise<void> {
  const reader = body.getReader();
  for (;;) {
    const next = await reader.read().catch(throwAsArchiveError);
    if (next.done) return;
  }
}

/** The decoder passes on its source's errors, and throws plain ones for a broken archive. */
function throwAsArchiveError(error: unknown): never {
  throw error instanceof ArchiveError ? error : new ArchiveError('damaged');
}
