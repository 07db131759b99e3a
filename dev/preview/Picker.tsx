import { Asset } from 'expo-asset';
import { DAY_MS, utcDay } from '@/domain/time';
import { analyticsLog } from '../generate/analytics-log';
import type { GivenFile } from '../stand-ins';
import { systemDialog } from './system-dialog';

const samples = require.context('../samples', true, /^(?!.*expected).*$/);
const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

async function loadSample(path: string): Promise<GivenFile> {
  const name = nameOf(path);
  if (name.endsWith('.json')) return { name, content: JSON.stringify(samples(path), null, 2) };
  const response = await fetch(Asset.fromModule(samples(path)).uri);
  return { name, content: new Uint8Array(await response.arrayBuffer()) };
}

async function loadOwn(file: File): Promise<GivenFile> {
  return { name: file.name, content: new Uint8Array(await file.arrayBuffer()) };
}

function fullSizeLog(): GivenFile {
  return analyticsLog({ day: utcDay(Date.now() - DAY_MS), sizeBytes: 25e6 });
}

/** Stands in for the system's file picker. */
export async function pickFiles(): Promise<GivenFile[]> {
  const picked = await systemDialog<(GivenFile | Promise<GivenFile>)[]>((answer) => (
    <>
      <h2>Pick a file</h2>
      <label>
        Your own
        <input
          type="file"
          multiple
          onChange={(event) => answer([...(event.target.files ?? [])].map(loadOwn))}
        />
      </label>
      <button onClick={() => answer(null)}>Cancel</button>
      <h2>Samples</h2>
      <button onClick={() => answer([fullSizeLog()])}>Yesterday’s full-size iPhone 15 log</button>
      {['./ios-analytics', './bundles']
        .flatMap((folder) => samples.keys().filter((path) => path.startsWith(folder)))
        .map((path) => (
          <button key={path} onClick={() => answer([loadSample(path)])}>
            {nameOf(path)}
          </button>
        ))}
    </>
  ));
  return Promise.all(picked ?? []);
}
