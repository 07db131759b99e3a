import { systemClock } from '@/platform/clock';
import { readFile } from '@/services/import/read-file.service';
import { nodeArchives } from '../node/archives';
import { nodeFiles } from '../node/files';
import { describeContent } from './describe-content';

/** Runs the app's own importer over a file on disk. */
export async function inspectImport(path: string, designMah: number | null) {
  const context = { files: nodeFiles, archives: nodeArchives, clock: systemClock };
  const watcher = { signal: new AbortController().signal, onProgress() {} };

  const startMs = performance.now();
  const content = await readFile(context, path, watcher);
  const elapsedMs = Math.round(performance.now() - startMs);
  return { ...describeContent(content, designMah), elapsedMs };
}
