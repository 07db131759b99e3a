import { parseArgs } from 'node:util';

const USAGE = `Usage: npm run -s inspect -- import FILE [--design-mah N]
       npm run -s inspect -- charge FILE [--step N]
       npm run -s inspect -- score-charge FILE [--step N]
       npm run -s inspect -- photos DIR`;

function positiveNumber(option: string, text: string | undefined): number | null {
  if (text === undefined) return null;
  if (Number(text) > 0) return Number(text);
  throw new Error(`--${option} takes a number above 0.`);
}

async function inspect(): Promise<unknown> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'design-mah': { type: 'string' }, step: { type: 'string' } },
  });
  const [command, path] = positionals;
  if (path && command === 'import') {
    const { inspectImport } = await import('./import');
    return inspectImport(path, positiveNumber('design-mah', values['design-mah']));
  }
  if (path && command === 'charge') {
    const { inspectCharges } = await import('./charge');
    return inspectCharges(path, positiveNumber('step', values.step) ?? 1);
  }
  if (path && command === 'score-charge') {
    const { scoreCharges } = await import('./score-charges');
    return scoreCharges(path, positiveNumber('step', values.step) ?? 1);
  }
  if (path && command === 'photos') {
    const { inspectPhotos } = await import('./photos');
    return inspectPhotos(path);
  }
  throw new Error(USAGE);
}

inspect().then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 2;
  },
);
