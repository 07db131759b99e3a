import { isJsonObject, parseJson, type JsonObject } from '../json';

/** How the names of the wanted events start. */
export const EVENT_NAMES = {
  battery: 'BatteryConfigValueHistogram',
  unplugged: 'UnpluggedDurationEnergyViewNew',
  states: 'RawDeviceStateHistogram',
  slotScreenTime: 'intervalUsageActiveDurationsHistogramViews',
  slotLevels: 'intervalUsageChargingParamsHistogramView_withTimeInterval',
};

// Each search is a pass over the whole log, and both slot events hold `TimeInterval`.
const SEARCH_TERMS = [
  EVENT_NAMES.battery,
  EVENT_NAMES.unplugged,
  EVENT_NAMES.states,
  'TimeInterval',
];
const END_MARKER = '<end-of-file>';

export interface LogEvent {
  name: string;
  message: JsonObject;
}

/** Finds the few hundred wanted lines among some 60,000, and parses only those. */
export async function collectEvents(blocks: AsyncIterable<string>) {
  const events: LogEvent[] = [];
  let lastBlock = '';
  for await (const block of blocks) {
    const lines = new Map(SEARCH_TERMS.flatMap((term) => linesWith(term, block)));
    events.push(...[...lines.values()].flatMap(wantedEvent));
    lastBlock = block;
  }
  return { events, isWhole: lastBlock.includes(END_MARKER) };
}

/** Each line that holds the term, beside its position. */
function linesWith(term: string, block: string): [number, string][] {
  const lines: [number, string][] = [];
  let found = block.indexOf(term);
  while (found >= 0) {
    const start = block.lastIndexOf('\n', found) + 1;
    const end = block.indexOf('\n', found) + 1 || block.length;
    lines.push([start, block.slice(start, end)]);
    found = block.indexOf(term, end);
  }
  return lines;
}

export function parseEvent(line: string): LogEvent | null {
  const event = line.includes('"message"') ? parseJson(line) : null;
  if (!isJsonObject(event)) return null;
  const { name, message } = event;
  return typeof name === 'string' && isJsonObject(message) ? { name, message } : null;
}

function wantedEvent(line: string): LogEvent[] {
  const event = parseEvent(line);
  const isWanted = Object.values(EVENT_NAMES).some((start) => event?.name.startsWith(start));
  return event && isWanted ? [event] : [];
}
