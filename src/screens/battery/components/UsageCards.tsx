import { Panel } from '@/components/Panel';
import { lastCalendarDays } from '@/domain/drain/summary';
import type { UsageSpan } from '@/domain/drain/usage';
import { DrainCard } from './DrainCard';
import { DrainTrendCard } from './DrainTrendCard';
import { ExportGuide } from './ExportGuide';
import { RuntimeCard } from './RuntimeCard';

const TREND_DAYS = 30;

export function UsageCards({ usage, isThisPhone }: { usage: UsageSpan[]; isThisPhone: boolean }) {
  const latestDay = usage.at(-1)?.day;
  if (!latestDay) {
    return (
      <>
        <Panel
          title="Drain and runtime"
          subtitle="These records hold no drain, so there is no runtime either. Most daily logs and bug reports have it."
        />
        <ExportGuide />
      </>
    );
  }
  return (
    <>
      <RuntimeCard usage={usage} isThisPhone={isThisPhone} />
      <DrainCard usage={usage} latestDay={latestDay} />
      <DrainTrendCard usage={lastCalendarDays(usage, TREND_DAYS)} />
    </>
  );
}
