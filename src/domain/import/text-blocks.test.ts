import * as fc from 'fast-check';
import { textBlocks } from './text-blocks';

async function blocksOf(text, chunkBytes) {
  const bytes = new TextEncoder().encode(text);
  async function* chunks() {
    for (let at = 0; at < bytes.length; at += chunkBytes) yield bytes.subarray(at, at + chunkBytes);
  }
  const blocks = [];
  for await (const block of textBlocks(chunks())) blocks.push(block);
  return blocks;
}

test('no chunk size splits a line or a character', async () => {
  const lines = fc.array(fc.constantFrom('a\n', '天気\n', '🔋 é\n', '\n'));
  await fc.assert(
    fc.asyncProperty(lines, fc.integer({ min: 1, max: 9 }), async (written, chunkBytes) => {
      const blocks = await blocksOf(written.join(''), chunkBytes);
      expect(blocks.flatMap((block) => block.split(/(?<=\n)/))).toEqual(written);
    }),
  );
});

test('an endless line comes in parts of bounded size', async () => {
  const blocks = await blocksOf('"key":1,'.repeat(300_000), 256 * 1024);
  expect(Math.max(...blocks.map((block) => block.length))).toBeLessThan(1e6);
});
