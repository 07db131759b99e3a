import { max } from 'd3-array';
import { View } from 'react-native';
import { Remark } from '@/components/Remark';
import { SideBySideBars } from '@/components/SideBySideBars';
import { Caption, Figure } from '@/components/Type';
import { drainOf } from '@/domain/drain/summary';
import { drainPctPerHour, type Drain, type UsageSpan } from '@/domain/drain/usage';
import { useFormat } from '@/state/hooks';

const PARTS = [
  { scenario: 'screenOn', label: 'Screen on', tone: 'accent' },
  { scenario: 'screenOff', label: 'Screen off', tone: 'success' },
  { scenario: 'background', label: 'Background', tone: 'warning' },
] as const;

export function DrainSplit({ spans }: { spans: UsageSpan[] }) {
  const format = useFormat();
  const total = drainOf('total', spans);
  const parts = PARTS.map((part) => ({ ...part, drain: drainOf(part.scenario, spans) }));
  const fastest = max(parts, ({ drain }) => drain && drainPctPerHour(drain));
  const used = (drain: Drain) =>
    `${format.pct(drain.levelDropPct)} in ${format.hours(drain.hours)}`;

  return (
    <>
      {total && (
        <View accessible role="listitem">
          <Figure value={format.pctPerHour(drainPctPerHour(total))} className="text-3xl" />
          <Caption>{`In total: ${used(total)} unplugged`}</Caption>
        </View>
      )}
      <SideBySideBars
        bars={parts.map(({ label, tone, drain }) => ({
          label,
          tone,
          share: drain && fastest ? drainPctPerHour(drain) / fastest : 0,
          value: drain && format.pctPerHour(drainPctPerHour(drain)),
          caption: drain && used(drain),
        }))}
      />
      <Remark>
        {fastest === undefined
          ? 'These logs give a total and no split by scenario.'
          : 'Background is an upper bound: it puts all screen-off drain on the hours awake. Compare the three, but do not add them up.'}
      </Remark>
    </>
  );
}
