import { useState } from 'react';
import { DatedTrend } from '@/components/chart/DatedTrend';
import { splitAtGaps } from '@/components/chart/geometry';
import { ChoiceStrip } from '@/components/ChoiceStrip';
import { Panel } from '@/components/Panel';
import { ratesByDay, spansOf } from '@/domain/drain/summary';
import { addUp, drainPctPerHour, type Scenario, type UsageSpan } from '@/domain/drain/usage';
import { localNoon, NEXT_DAY_MS } from '@/domain/time';
import { useFormat } from '@/state/hooks';

const SERIES: { value: Scenario; label: string }[] = [
  { value: 'total', label: 'Total' },
  { value: 'screenOn', label: 'On' },
  { value: 'screenOff', label: 'Off' },
  { value: 'background', label: 'Background' },
];

const SUBTITLES: Record<Scenario, string> = {
  total: 'Over all unplugged time',
  screenOn: 'With the screen on',
  screenOff: 'With the screen off',
  background: 'Awake with the screen off',
};

export function DrainTrendCard({ usage }: { usage: UsageSpan[] }) {
  const format = useFormat();
  const [chosen, setChosen] = useState<Scenario>('total');
  const options = SERIES.filter(({ value }) => spansOf(value, usage).length > 0);
  const scenario = (options.find(({ value }) => value === chosen) ?? options[0])?.value ?? chosen;

  const points = ratesByDay(scenario, usage).map(({ day, pctPerHour }) => ({
    at: localNoon(day),
    value: pctPerHour,
  }));
  const average = drainPctPerHour(addUp(spansOf(scenario, usage)));

  return (
    <Panel title="Drain by date" subtitle={SUBTITLES[scenario]}>
      {options.length > 1 && (
        <ChoiceStrip label="Scenario" options={options} value={scenario} onChange={setChosen} />
      )}
      <DatedTrend
        name="Drain"
        stretches={splitAtGaps(points, NEXT_DAY_MS)}
        average={average}
        minValueSpan={average / 2}
        writeValue={format.pctPerHour}
        figures={[
          { label: 'Latest', value: format.pctPerHour(points.at(-1)?.value) },
          { label: 'Average', value: format.pctPerHour(average) },
        ]}
      />
    </Panel>
  );
}
