import { insertConfigIfNew } from '@/db/configs.repository';
import { refusal } from '@/domain/import/refusal';
import type { FileContent } from '@/domain/import/text-formats';
import type { IncomingFile } from '@/ports/files';
import type { Needs } from '../context';
import { restoreBackup } from '../data/backup.service';
import { unlessAborted } from '../timing';
import type { ReadWatcher } from './chunks';
import { addedOrDuplicate, type ImportOutcome } from './outcome';
import type { Asker } from './questions';
import { readFile } from './read-file.service';
import { saveFindings, type Submission } from './save-findings.service';

type Context = Needs<'db' | 'phone' | 'clock' | 'files' | 'archives'>;

/** A file to read, or a reading that the user typed. */
export type ImportItem = IncomingFile | Submission;

const SKIPPED = { kind: 'skipped' } as const;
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
  try {
    if ('findings' in item) return await saveFindings(context, item, user);

    // A cloud provider can take for ever to hand a file over, and Cancel must still work.
    const read = () => readFile(context, item.uri, user).catch(() => UNREADABLE);
    const content = await unlessAborted(user.signal, read);
    // A copy that cannot be deleted now goes at the next launch, and is no reason to refuse.
    await context.files.release(item.uri).catch(() => undefined);
    if (!content || user.signal.aborted) return SKIPPED;
    return await saveContent(context, item.name, content, user);
  } catch {
    return user.signal.aborted ? SKIPPED : UNSAVED;
  }
}

async function saveContent(
  context: Context,
  name: string,
  content: FileContent,
  asker: Asker,
): Promise<ImportOutcome> {
  const { db, clock } = context;
  switch (content.kind) {
    case 'refused':
      return content;
    case 'findings':
      return saveFindings(context, { name, findings: content, claim: 'none' }, asker);
    case 'backup':
      return restoreBackup(context, content, asker);
    case 'config': {
      const addedConfig = await db.write((sql) =>
        insertConfigIfNew(sql, content.config, clock.now()),
      );
      return addedOrDuplicate({ reading: null, addedConfig, notes: [] });
    }
  }
}
