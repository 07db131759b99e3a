import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plug from 'lucide-react-native/icons/plug';
import { useState } from 'react';
import { DeleteAndLeave } from '@/components/DeleteAction';
import { Group } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import type { Charge } from '@/domain/charging/session';
import { useChargeQuery, useRemoveSessionMutation } from '@/state/charging.api';
import { useFormat } from '@/state/hooks';
import { ChargeCards } from './components/ChargeCards';
import { WithDisclaimer } from './components/WithDisclaimer';
import { Yardsticks } from './components/Yardsticks';
import { OtherSessionSheet } from './OtherSession.sheet';

export function SessionScreen({ route }: StaticScreenProps<{ id: string }>) {
  const query = useChargeQuery(route.params.id);
  return (
    <WithDisclaimer>
      <Loaded query={query}>{(charge) => charge && <Details charge={charge} />}</Loaded>
    </WithDisclaimer>
  );
}

function Details({ charge }: { charge: Charge }) {
  const { id, startedAt, chargerName } = charge.session;
  const navigation = useNavigation();
  const format = useFormat();
  const [removeSession] = useRemoveSessionMutation();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Page>
      <ChargeCards title={format.dateTime(startedAt)} charge={charge} />
      <Group>
        <Row
          icon={Plug}
          title="Name the charger"
          description={chargerName}
          onPress={() => navigation.navigate('NameCharger', { id, name: chargerName ?? '' })}
        />
        <Row icon={Columns2} title="Compare with another" onPress={() => setIsPicking(true)} />
      </Group>
      <Yardsticks />
      <DeleteAndLeave
        label="Delete session"
        consequence="Its samples go with it."
        onDelete={() => removeSession(id)}
      />
      {isPicking && <OtherSessionSheet id={id} onClose={() => setIsPicking(false)} />}
    </Page>
  );
}
