import { capacitiesAgree } from '@/domain/battery/health';
import { noBatteryData, refusal } from '@/domain/import/refusal';
import { textBlocks } from '@/domain/import/text-blocks';
import { readText, type FileContent } from '@/domain/import/text-formats';
import type { Needs } from '../context';
import { isBundle, readBundle } from './bundle/read-bundle.service';
import { chunksOf, type ReadWatcher } from './chunks';

type Context = Needs<'files' | 'archives' | 'clock'>;
type PeekedFile = Awaited<ReturnType<typeof peek>>;

const HEAD_BYTES = 64 * 1024;
const LARGEST_TEXT_BYTES = 50 * 1024 * 1024;

const TOO_LARGE = refusal(
  'This file is larger than 50 MB.',
  'An analytics log is smaller than that. Check that you picked the right file.',
);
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

async function readTextFile({ files }: Context, file: PeekedFile, watcher: ReadWatcher) {
  const { uri, sizeBytes, head } = file;
  if ((sizeBytes ?? 0) > LARGEST_TEXT_BYTES) return TOO_LARGE;

  // The stated size can be missing or wrong, so the bytes are counted too.
  const chunks = chunksOf(await files.open(uri), watcher.signal, (readBytes) => {
    if (readBytes > LARGEST_TEXT_BYTES) throw new TooLargeError();
    watcher.onProgress(Math.min(1, readBytes / (sizeBytes || LARGEST_TEXT_BYTES)));
  });
  try {
    return await readText(textBlocks(chunks), new TextDecoder().decode(head));
  } catch (error) {
    if (error instanceof TooLargeError) return TOO_LARGE;
    throw error;
  }
}

function refuseImpossibleHealth(content: FileContent): FileContent {
  if (content.kind !== 'findings') return content;
  const { designCapacityMah, fullChargeCapacityMah } = content.figures;
  if (designCapacityMah === null || fullChargeCapacityMah === null) return content;
  if (capacitiesAgree({ designCapacityMah, fullChargeCapacityMah })) return content;
  return noBatteryData(
    `No battery designed for ${designCapacityMah} mAh holds ${fullChargeCapacityMah} mAh. Check both figures.`,
  );
}
