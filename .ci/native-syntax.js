// Catches a lost brace, not a wrong name: compiling needs the mobile SDKs.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const Parser = require('tree-sitter');

const GRAMMARS = {
  '.swift': require('tree-sitter-swift'),
  '.kt': require('@tree-sitter-grammars/tree-sitter-kotlin'),
};

function hasSyntaxError(file) {
  const parser = new Parser();
  parser.setLanguage(GRAMMARS[path.extname(file)]);
  return parser.parse(fs.readFileSync(path.join('modules', file), 'utf8')).rootNode.hasError;
}

const files = fs
  .readdirSync('modules', { recursive: true })
  .filter((file) => path.extname(file) in GRAMMARS);
assert.ok(files.length > 0);
assert.deepEqual(files.filter(hasSyntaxError), []);
console.log(`${files.length} files parse.`);
