import { joinBytes } from '@/domain/bytes';
import type { BatteryFigures } from '@/domain/battery/figures';
import type { FoundConfig } from '@/domain/config/keys';
import { textBlocks } from '../text-blocks';
import { readRegistry, readSystemHealthPct } from './battery';
import { readDeviceProperties, readDeviceTree, readSystemVersion } from './config';
import { readGraphDrain, type GraphDrain } from './drain';
import { readLastRows, readRows, type Row } from './history';
import type { MemberKind } from './members';

/** What has been taken from a sysdiagnose's members so far. They come in any order, or never. */
export interface Parts {
  registry: BatteryFigures[];
  systemHealthPct: number | null;
  designRows: Row[];
  dailyRows: Row[];
  sampleRows: Row[];
  graph: GraphDrain | null;
  deviceTree: FoundConfig;
  deviceProperties: FoundConfig;
  systemVersion: FoundConfig;
}

export const NO_PARTS: Parts = {
  registry: [],
  systemHealthPct: null,
  designRows: [],
  dailyRows: [],
  sampleRows: [],
  graph: null,
  deviceTree: {},
  deviceProperties: {},
  systemVersion: {},
};

type Chunks = AsyncIterable<Uint8Array>;

export async function addMember(parts: Parts, kind: MemberKind, chunks: Chunks): Promise<Parts> {
  switch (kind) {
    case 'services':
      return { ...parts, registry: await readRegistry(textBlocks(chunks)) };
    case 'deviceTree':
      return { ...parts, deviceTree: await readDeviceTree(textBlocks(chunks)) };
    case 'deviceProperties':
      return { ...parts, deviceProperties: readDeviceProperties(await allText(chunks)) };
    case 'systemVersion':
      return { ...parts, systemVersion: readSystemVersion(await allBytes(chunks)) };
    case 'batteryHealth':
      return { ...parts, systemHealthPct: readSystemHealthPct(await allText(chunks)) };
    case 'batteryGraph':
      return { ...parts, graph: readGraphDrain(await allBytes(chunks)) };
    case 'designTable':
      return { ...parts, designRows: parts.designRows.concat(readRows(await allText(chunks))) };
    case 'dailyTable':
      return { ...parts, dailyRows: parts.dailyRows.concat(readRows(await allText(chunks))) };
    case 'sampleTable':
      return { ...parts, sampleRows: parts.sampleRows.concat(readLastRows(await allText(chunks))) };
  }
}

async function allBytes(chunks: Chunks): Promise<Uint8Array> {
  const pieces = [];
  for await (const chunk of chunks) pieces.push(chunk);
  return joinBytes(pieces);
}

async function allText(chunks: Chunks): Promise<string> {
  return new TextDecoder().decode(await allBytes(chunks));
}
