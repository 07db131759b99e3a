import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import type { BatteryRecord } from '@/domain/battery/record';
import { RecordRow } from './RecordRow';

export function RecentRecords({
  deviceId,
  records,
}: {
  deviceId: string;
  records: BatteryRecord[];
}) {
  const navigation = useNavigation();
  return (
    <Group caption="Records">
      {records.map((record) => (
        <RecordRow
          key={record.id}
          record={record}
          onPress={() => navigation.navigate('Record', { id: record.id })}
        />
      ))}
      <Row
        icon={List}
        title="All records"
        onPress={() => navigation.navigate('Records', { deviceId })}
      />
    </Group>
  );
}
