import escapeHtml from 'escape-html';
import { healthPct } from '@/domain/battery/health';
import type { BatteryRecord } from '@/domain/battery/record';
import { DISCLAIMERS, NOT_AVAILABLE } from '@/domain/disclaimers';
import type { Format } from '@/domain/format';
import { dotted } from '@/domain/text';
import { describeAutoInfo, type Fact } from './auto-info';
import {
  describeCounts,
  ITEM_NAMES,
  RESULT_NAMES,
  wasDenied,
  type ItemResult,
  type Report,
} from './report';

// Sized in pixels to fit even where the printer takes a pixel for a point, as iOS can.
const STYLE = `
  @page { margin: 0; }
  body { margin: 32px 36px; font: 11px/1.3 -apple-system, Roboto, sans-serif; color: #18181b; }
  h1 { margin: 2px 0; font-size: 24px; }
  h2 { margin: 16px 0 4px; font-size: 13px; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3px 0; border-top: 1px solid #e4e4e7; text-align: left; vertical-align: top; }
  .brand { color: #0a6fd6; font-weight: 700; }
  .figure { font-size: 18px; font-weight: 700; }
  .muted, .facts th { color: #5f5f68; font-weight: 400; }
  .items th { width: 84px; }
  .result { width: 60px; font-weight: 700; }
  .note { font-size: 10px; overflow-wrap: anywhere; }
  .pass { color: #12803c; }
  .fail { color: #c4262b; }
  .facts { display: flex; gap: 24px; align-items: flex-start; }
  footer { margin-top: 16px; }
`;

/** The page that is printed as the shared PDF. */
export function reportPage(report: Report, battery: BatteryRecord | null, format: Format): string {
  const { device, sensors } = describeAutoInfo(report.autoInfo, format);
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Self-test report</title><style>${STYLE}</style></head>
<body>
  <p class="brand">Cellgauge self-test report</p>
  <h1>${escapeHtml(report.autoInfo.model ?? 'Unknown model')}</h1>
  <p class="muted">${escapeHtml(format.dateTime(report.startedAt))}</p>
  <h2>Manual tests: ${describeCounts(report.items)}</h2>
  <table class="items">${report.items.map(itemRow).join('')}</table>
  <h2>Battery health</h2>
  ${battery ? batteryLines(battery, format) : `<p class="muted">${NOT_AVAILABLE}</p>`}
  <h2>Auto Check</h2>
  <div class="facts">${factTable(device)}${factTable(sensors)}</div>
  <footer class="muted">${DISCLAIMERS.selfCheck}</footer>
</body>
</html>`;
}

function itemRow(entry: ItemResult): string {
  const { item, result, note } = entry;
  const shownNote = wasDenied(entry) ? `${note}, so the hardware was not tried.` : note;
  return `<tr>
    <th>${ITEM_NAMES[item]}</th>
    <td class="result ${wasDenied(entry) ? '' : result}">${RESULT_NAMES[result]}</td>
    <td class="note">${escapeHtml(shownNote)}</td>
  </tr>`;
}

/** A buyer is told when a figure was typed in or estimated. */
function batteryLines(record: BatteryRecord, format: Format): string {
  const details = dotted(
    format.date(record.measuredAt),
    `${format.mah(record.fullChargeCapacityMah)} of ${format.mah(record.designCapacityMah)}`,
    record.cycleCount !== null && format.count(record.cycleCount, 'cycle'),
    record.capacityMethod !== 'reported' && record.capacityMethod,
    record.source === 'typed' && 'all figures typed in',
    record.source !== 'typed' && record.designSource === 'typed' && 'design capacity typed in',
  );
  return `<p class="figure">${escapeHtml(format.health(healthPct(record)))}</p>
  <p class="muted">${escapeHtml(details)}</p>`;
}

function factTable(facts: Fact[]): string {
  const rows = facts.map(
    ({ label, value }) =>
      `<tr><th>${label}</th><td>${escapeHtml(value ?? NOT_AVAILABLE)}</td></tr>`,
  );
  return `<table>${rows.join('')}</table>`;
}
