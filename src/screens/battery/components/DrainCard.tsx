import { ChoiceStrip } from '@/components/ChoiceStrip';
import { Panel } from '@/components/Panel';
import { lastCalendarDays } from '@/domain/drain/summary';
import type { UsageSpan } from '@/domain/drain/usage';
import { localNoon } from '@/domain/time';
import { useFormat, usePreference } from '@/state/hooks';
import { DrainSplit } from './DrainSplit';

const PERIODS = [
  { value: 1, label: 'Latest day' },
  { value: 7, label: 'Week' },
  { value: 30, label: 'Month' },
];

export function DrainCard({ usage, latestDay }: { usage: UsageSpan[]; latestDay: string }) {
  const format = useFormat();
  const [days, setDays] = usePreference('drainDays');
  const spans = lastCalendarDays(usage, days);
  const daysWithData = new Set(spans.map((span) => span.day)).size;

  return (
    <Panel
      title="Drain"
      subtitle={`Estimated from ${format.count(daysWithData, 'day')}, up to ${format.date(localNoon(latestDay))}`}
    >
      <ChoiceStrip label="Period" options={PERIODS} value={days} onChange={setDays} />
      <DrainSplit spans={spans} />
    </Panel>
  );
}
