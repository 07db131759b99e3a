import type { StaticScreenProps } from '@react-navigation/native';
import { ComparisonHeads, ComparisonRow } from '@/components/Comparison';
import { Group } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import type { RecordDetail } from '@/services/battery/records.service';
import { useRecordQuery } from '@/state/battery.api';
import { useFormat } from '@/state/hooks';
import { MEASURES, writeChange } from './measures';

export function CompareRecordsScreen({ route }: StaticScreenProps<{ ids: [string, string] }>) {
  const firstQuery = useRecordQuery(route.params.ids[0]);
  const secondQuery = useRecordQuery(route.params.ids[1]);
  return (
    <Loaded query={firstQuery}>
      {(first) => (
        <Loaded query={secondQuery}>
          {(second) => first && second && <Compared first={first} second={second} />}
        </Loaded>
      )}
    </Loaded>
  );
}

function Compared({ first, second }: { first: RecordDetail; second: RecordDetail }) {
  const format = useFormat();
  const isInOrder = first.record.measuredAt <= second.record.measuredAt;
  const [earlier, later] = isInOrder ? [first, second] : [second, first];
  const head = ({ record, device }: RecordDetail) =>
    `${format.date(record.measuredAt)}\n${device.name}`;

  return (
    <Page>
      <ComparisonHeads names={[head(earlier), head(later)]} />
      <Group>
        {Object.values(MEASURES).map((measure) => {
          const [from, to] = [measure.of(earlier.record), measure.of(later.record)];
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
