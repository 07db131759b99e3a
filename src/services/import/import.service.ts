import { refusal } from '@/domain/import/refusal';
import type { IncomingFile } from '@/ports/files';
import type { Needs } from '../context';
import type { ReadWatcher } from './chunks';
import type { ImportOutcome } from './outcome';
import type { Asker } from './questions';
import { readFile } from './read-file.service';
import { saveFindings, type Submission } from './save-findings.service';

type Context = Needs<'db' | 'phone' | 'clock' | 'files' | 'archives'>;

/** A file to read, or a reading that the user typed. */
export type ImportItem = IncomingFile | Submission;

const UNREADABLE = refusal(
  'This file could not be opened.',
  'Save it to the phone’s own storage, then import it from there.',
);
const UNSAVED = refusal(
  'This could not be saved.',
  'Nothing was changed. Check that the phone has free space, then try again.',
);

/** Imports one item. It never throws: a fault is an outcome that the user can read. */
export async function importItem(
  context: Context,
  item: ImportItem,
  user: Asker & ReadWatcher,
): Promise<ImportOutcome> {
  const unlessCancelled = (fault: ImportOutcome) => (): ImportOutcome =>
    user.signal.aborted ? { kind: 'skipped' } : fault;
  const save = (submission: Submission) =>
    saveFindings(context, submission, user).catch(unlessCancelled(UNSAVED));
  if ('findings' in item) return save(item);

  const content = await readFile(context, item.uri, user).catch(unlessCancelled(UNREADABLE));
  // A copy that cannot be deleted now goes with the rest of the cache, and is no reason to refuse.
  await context.files.release(item.uri).catch(() => undefined);
  if (content.kind !== 'findings') return content;
  return save({ name: item.name, findings: content, claim: 'none' });
}
