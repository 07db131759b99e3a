/** Reads the text that `ioreg` prints: a tree of nodes, each with one line for a property. */

const NODE_START = '+-o ';
// A battery's nodes take some tens of thousands of characters.
const MOST_KEPT_CHARS = 2_000_000;

/** The text of each node whose first line holds one of the names. */
export async function nodesNamed(
  names: string[],
  blocks: AsyncIterable<string>,
): Promise<string[]> {
  let kept = '';
  let isKeeping = false;
  for await (const block of blocks) {
    if (kept.length > MOST_KEPT_CHARS) break;
    const [restOfNode, ...nodes] = block.split(NODE_START);
    if (isKeeping) kept += restOfNode;
    for (const node of nodes) {
      const title = firstLine(node);
      isKeeping = names.some((name) => title.includes(name));
      if (isKeeping) kept += NODE_START + node;
    }
  }
  return kept.split(NODE_START).slice(1);
}

/** The first value of each key, whichever node has it. */
export async function firstValues<Key extends string>(
  keys: readonly Key[],
  blocks: AsyncIterable<string>,
): Promise<Partial<Record<Key, string>>> {
  const values: Partial<Record<Key, string>> = {};
  for await (const block of blocks) {
    for (const key of keys) values[key] ||= ownValue(block, key);
  }
  return values;
}

export function firstLine(text: string): string {
  const end = text.indexOf('\n');
  return (end === -1 ? text : text.slice(0, end)).trimEnd();
}

/** A node's own keys have spaces around `=`, and nested ones have none. Empty if absent. */
export function ownValue(node: string, key: string): string {
  const label = ` "${key}" = `;
  const at = node.indexOf(label);
  return at === -1 ? '' : firstLine(node.slice(at + label.length));
}

/** A number or text in a value like `{"a"=1,"b"="x"}`, at any depth. Empty if absent. */
export function nestedValue(dictionary: string, key: string): string {
  const [, text, digits] = new RegExp(`"${key}"=(?:"([^"]*)"|(-?\\d+))[,}]`).exec(dictionary) ?? [];
  return text ?? digits ?? '';
}

/** A dictionary without those inside it, which can repeat its keys with another meaning. */
export function withoutInnerDictionaries(dictionary: string): string {
  let outer = '';
  let depth = 0;
  for (const piece of dictionary.split(/([{}])/)) {
    if (piece === '{') depth += 1;
    if (depth === 1) outer += piece;
    if (piece === '}') depth -= 1;
  }
  return outer;
}

/** Negative numbers are printed as unsigned 64-bit ones. */
export function integerOf(value: string): number | null {
  return /^-?\d{1,20}$/.test(value) ? Number(BigInt.asIntN(64, BigInt(value))) : null;
}

/** The bytes of a value like `<00ff>`. Empty for any other value. */
export function bytesOf(value: string): number[] {
  const hex = /^<([0-9a-f]{2,128})>$/.exec(value)?.[1] ?? '';
  return (hex.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
}

/** Text is printed as `<"iPhone 13">`, or in hex where NUL bytes pad it. */
export function textOf(value: string): string {
  const quoted = /^<"([^"]*)">$/.exec(value)?.[1];
  return quoted ?? String.fromCharCode(...bytesOf(value).filter((byte) => byte !== 0));
}
