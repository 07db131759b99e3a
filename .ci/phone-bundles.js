// Bundles the shipping entry point for both phones, and checks what went in.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const output = process.argv[2];
// The Hermes compiler has no build for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
const flags = [
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  ...(hasCompiler ? [] : ['--no-bytecode']),
];
execFileSync('npx', ['expo', 'export', ...flags, '--output-dir', output], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = require(path.join(output, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundle = path.join(output, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8'));

  assert.ok(sources.includes('/src/platform/index.ts'), 'The real adapters are missing.');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\/|^\/src\/.*\.test\./.test(source)),
    [],
  );
  console.log(
    `${platform}: ${(fs.statSync(bundle).size / 1e6).toFixed(1)} MB, ${sources.length} modules`,
  );
}
