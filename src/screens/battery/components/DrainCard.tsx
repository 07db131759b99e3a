import { ChoiceStrip } from '@/components/ChoiceStrip';
import { Panel } from '@/components/Panel';
import { lastCalendarDays } from '@/domain/drain/summary';
import type { UsageSpan } from '@/domain/drain/usage';
import { localNoon } from '@/domain/time';
import { useFormat, usePreference } from '@/state/hooks';
import { DrainSplit } from './DrainSplit';
import { DrainTrendCard } from './DrainTrendCard';

const PERIODS = [
  { value: 1, label: 'Latest day' },
  { value: 7, label: 'Week' },
  { value: 30, label: 'Month' },
];

export function DrainCard({ usage }: { usage: UsageSpan[] }) {
  const format = useFormat();
  const [days, setDays] = usePreference('drainDays');
  const spans = lastCalendarDays(usage, days);
  const latest = spans.at(-1);
  if (!latest) {
    return (
      <Panel
        title="Drain"
        subtitle="These records hold no drain. Most daily logs and diagnosis bundles do."
      />
    );
  }

  const daysWithData = new Set(spans.map((span) => span.day)).size;
  return (
    <>
      <Panel
        title="Drain"
        subtitle={`Estimated from ${format.count(daysWithData, 'day')}, up to ${format.date(localNoon(latest.day))}`}
      >
        <ChoiceStrip label="Period" options={PERIODS} value={days} onChange={setDays} />
        <DrainSplit spans={spans} />
      </Panel>
      <DrainTrendCard usage={usage} />
    </>
  );
}
