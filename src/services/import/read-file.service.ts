import { capacitiesAgree, disagreement } from '@/domain/battery/health';
import { noBatteryData, refusal } from '@/domain/import/refusal';
import { textBlocks } from '@/domain/import/text-blocks';
import { textFormatOf, type FileContent } from '@/domain/import/text-formats';
import type { Needs } from '../context';
import { createPacer } from '../timing';
import { isBundle, readBundle } from './bundle/read-bundle.service';
import { chunksOf, type ReadWatcher } from './chunks';

type Context = Needs<'files' | 'archives' | 'clock'>;
type PeekedFile = Awaited<ReturnType<typeof peek>>;

const HEAD_BYTES = 64 * 1024;
const MB_BYTES = 1024 * 1024;

class TooLargeError extends Error {}

/** Reads any file that the app can import, and saves nothing. Cancelling throws. */
export async function readFile(
  context: Context,
  uri: string,
  watcher: ReadWatcher,
): Promise<FileContent> {
  const file = await peek(context, uri);
  if (file.head.length === 0) return noBatteryData('The file is empty. Export it again.');

  const content = isBundle(file.head)
    ? await readBundle(context, file, watcher)
    : await readTextFile(context, file, watcher);
  return refuseImpossibleHealth(content);
}

async function peek({ files }: Context, uri: string) {
  const source = await files.open(uri);
  try {
    return { uri, sizeBytes: source.sizeBytes, head: await source.read(HEAD_BYTES) };
  } finally {
    await source.close();
  }
}

async function readTextFile({ files, clock }: Context, file: PeekedFile, watcher: ReadWatcher) {
  const head = new TextDecoder().decode(file.head);
  const { read, limitMb } = textFormatOf(head);
  const limitBytes = limitMb * MB_BYTES;
  const tooLarge = refusal(
    `This file is larger than ${limitMb} MB.`,
    'Check that you picked the right one.',
  );
  if ((file.sizeBytes ?? 0) > limitBytes) return tooLarge;

  // The stated size can be missing or wrong, so the bytes are counted too.
  const chunks = chunksOf(await files.open(file.uri), watcher.signal, (readBytes) => {
    if (readBytes > limitBytes) throw new TooLargeError();
    watcher.onProgress(Math.min(1, readBytes / (file.sizeBytes || limitBytes)));
  });
  try {
    return await read(textBlocks(chunks), head, createPacer(clock));
  } catch (error) {
    if (error instanceof TooLargeError) return tooLarge;
    throw error;
  }
}

function refuseImpossibleHealth(content: FileContent): FileContent {
  if (content.kind !== 'findings') return content;
  const { designCapacityMah, fullChargeCapacityMah } = content.figures;
  if (designCapacityMah === null || fullChargeCapacityMah === null) return content;
  const capacities = { designCapacityMah, fullChargeCapacityMah };
  return capacitiesAgree(capacities) ? content : noBatteryData(disagreement(capacities));
}
