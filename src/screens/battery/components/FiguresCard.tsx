import { useNavigation } from '@react-navigation/native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Clock from 'lucide-react-native/icons/clock';
import { Action } from '@/components/Action';
import { Panel } from '@/components/Panel';
import { StatTrio } from '@/components/StatTrio';
import type { BatteryRecord } from '@/domain/battery/record';
import { useFormat } from '@/state/hooks';

export function FiguresCard({ record }: { record: BatteryRecord }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, fullChargeCapacityMah, designCapacityMah, operatingHours } = record;
  return (
    <Panel title="Capacity and age">
      <StatTrio
        stats={[
          { icon: BatteryMedium, label: 'Full charge', value: format.mah(fullChargeCapacityMah) },
          { icon: BatteryFull, label: 'Design', value: format.mah(designCapacityMah) },
          { icon: Clock, label: 'Operating time', value: format.hours(operatingHours) },
        ]}
      />
      <Action
        label="Where each number came from"
        onPress={() => navigation.navigate('Record', { id })}
      />
    </Panel>
  );
}
