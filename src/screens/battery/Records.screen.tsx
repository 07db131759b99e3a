import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { ChoiceStrip } from '@/components/ChoiceStrip';
import { GroupCaption } from '@/components/Group';
import { ListPage } from '@/components/ListPage';
import { Loaded } from '@/components/Loaded';
import { useDevicesQuery, useRecordsInfiniteQuery } from '@/state/battery.api';
import { RecordRow } from './components/RecordRow';

/** With `compareWith`, picking a record compares the two. */
type Props = StaticScreenProps<{ deviceId: string; compareWith?: string }>;

export function RecordsScreen({ route }: Props) {
  const { compareWith } = route.params;
  const navigation = useNavigation();
  const [deviceId, setDeviceId] = useState(route.params.deviceId);
  const { data: devices = [] } = useDevicesQuery();
  const query = useRecordsInfiniteQuery(deviceId);

  function open(id: string) {
    if (compareWith) navigation.navigate('CompareRecords', { ids: [compareWith, id] });
    else navigation.navigate('Record', { id });
  }

  const options = devices.map(({ id, name }) => ({ value: id, label: name }));
  const records = query.data?.pages.flat().filter(({ id }) => id !== compareWith) ?? [];
  const prompt = compareWith ? 'Pick the record to compare with' : 'Newest first';
  const header = (
    <>
      {options.length > 1 && (
        <ChoiceStrip label="Device" options={options} value={deviceId} onChange={setDeviceId} />
      )}
      <GroupCaption>
        {records.length > 0 ? prompt : 'No other record yet. Import another day’s file.'}
      </GroupCaption>
    </>
  );

  return (
    <Loaded query={query}>
      {() => (
        <ListPage
          header={header}
          items={records}
          onEndReached={query.fetchNextPage}
          renderRow={(record) => <RecordRow record={record} onPress={() => open(record.id)} />}
        />
      )}
    </Loaded>
  );
}
