import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { Action } from '@/components/Action';
import { DeleteAndLeave } from '@/components/DeleteAction';
import { Group } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import type { BatteryRecord } from '@/domain/battery/record';
import { useRecordQuery, useRemoveRecordMutation } from '@/state/battery.api';
import { useFormat } from '@/state/hooks';
import { DrainSplit } from './components/DrainSplit';
import { MEASURES, SOURCE_LABELS } from './measures';

export function RecordScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const navigation = useNavigation();
  const [removeRecord] = useRemoveRecordMutation();

  return (
    <Loaded query={useRecordQuery(id)}>
      {(found) =>
        found && (
          <Page>
            <Figures record={found.record} />
            {found.usage.length > 0 && (
              <Panel title="Drain in this record">
                <DrainSplit spans={found.usage} />
              </Panel>
            )}
            <Source record={found.record} deviceName={found.device.name} />
            <Action
              label="Compare"
              icon={Columns2}
              onPress={() =>
                navigation.navigate('Records', { deviceId: found.device.id, compareWith: id })
              }
            />
            <DeleteAndLeave
              label="Delete record"
              consequence="Its drain samples go with it. Past charging results stay as they are."
              onDelete={() => removeRecord(id)}
            />
          </Page>
        )
      }
    </Loaded>
  );
}

function Figures({ record }: { record: BatteryRecord }) {
  const format = useFormat();
  return (
    <Group caption={format.dateTime(record.measuredAt)}>
      {Object.values(MEASURES).map(({ label, unit, of, origin }) => (
        <Row
          key={label}
          title={label}
          description={of(record) === null ? null : origin(record, format)}
          value={format[unit](of(record))}
        />
      ))}
    </Group>
  );
}

function Source({ record, deviceName }: { record: BatteryRecord; deviceName: string }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Group caption="Source">
      <Row title={SOURCE_LABELS[record.source]} description={record.sourceFileName} />
      <Row title="Imported" description={format.dateTime(record.importedAt)} />
      <Row
        title={deviceName}
        description="Edit name or design capacity"
        onPress={() => navigation.navigate('EditDevice', { recordId: record.id })}
      />
    </Group>
  );
}
