import { useNavigation } from '@react-navigation/native';
import { Action } from '@/components/Action';
import { Group } from '@/components/Group';
import { Sheet } from '@/components/Sheet';
import { useSessionsInfiniteQuery } from '@/state/charging.api';
import { SessionRow } from './components/SessionRow';

export function OtherSessionSheet({ id, onClose }: { id: string; onClose(): void }) {
  const navigation = useNavigation();
  const { data, hasNextPage, fetchNextPage } = useSessionsInfiniteQuery();
  const others = data?.pages.flat().filter((other) => other.id !== id && other.avgPctPerMin) ?? [];

  function compareWith(otherId: string) {
    onClose();
    navigation.navigate('CompareCharges', { ids: [id, otherId] });
  }

  return (
    <Sheet
      title="Compare with"
      description={
        others.length > 0
          ? 'Pick a session that covered some of the same levels.'
          : 'No other session has an estimate yet. Run one with the other charger, from about the same level.'
      }
      onClose={onClose}
    >
      <Group isInset>
        {others.map((other) => (
          <SessionRow key={other.id} session={other} onPress={() => compareWith(other.id)} />
        ))}
      </Group>
      {hasNextPage && <Action label="Show older sessions" onPress={fetchNextPage} />}
    </Sheet>
  );
}
