import type { StaticScreenProps } from '@react-navigation/native';
import { ComparisonHeads, ComparisonRow } from '@/components/Comparison';
import { Group } from '@/components/Group';
import { LoadedPair } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { mapPair, type Pair } from '@/domain/pair';
import type { RecordDetail } from '@/services/battery/records.service';
import { useRecordQuery } from '@/state/battery.api';
import { useFormat } from '@/state/hooks';
import { MEASURES, writeChange } from './measures';

export function CompareRecordsScreen({ route }: StaticScreenProps<{ ids: Pair<string> }>) {
  const [firstId, secondId] = route.params.ids;
  return (
    <LoadedPair queries={[useRecordQuery(firstId), useRecordQuery(secondId)]}>
      {([a, b]) => (
        <Compared sides={a.record.measuredAt <= b.record.measuredAt ? [a, b] : [b, a]} />
      )}
    </LoadedPair>
  );
}

function Compared({ sides }: { sides: Pair<RecordDetail> }) {
  const format = useFormat();
  const names = mapPair(
    sides,
    ({ record, device }) => `${format.date(record.measuredAt)}\n${device.name}`,
  );

  return (
    <Page>
      <ComparisonHeads names={names} />
      <Group>
        {Object.values(MEASURES).map((measure) => {
          const [from, to] = mapPair(sides, ({ record }) => measure.of(record));
          const change = writeChange(measure, from, to, format);
          return (
            <ComparisonRow
              key={measure.label}
              label={measure.label}
              values={[format[measure.unit](from), format[measure.unit](to)]}
              tag={change && from !== to ? { label: change, tone: 'accent' } : null}
            />
          );
        })}
      </Group>
    </Page>
  );
}
