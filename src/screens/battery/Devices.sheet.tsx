import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { Action } from '@/components/Action';
import { Group } from '@/components/Group';
import { CheckRow } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { Device } from '@/domain/battery/device';
import type { BatteryRecord } from '@/domain/battery/record';
import { usePreference } from '@/state/hooks';

interface DevicesSheetProps {
  devices: Device[];
  /** The latest record of the device on show. */
  record: BatteryRecord;
  onClose(): void;
}

export function DevicesSheet({ devices, record, onClose }: DevicesSheetProps) {
  const navigation = useNavigation();
  const [, setDeviceId] = usePreference('deviceId');

  function show(deviceId: string) {
    setDeviceId(deviceId);
    onClose();
  }

  function edit() {
    onClose();
    navigation.navigate('EditDevice', { recordId: record.id });
  }

  return (
    <Sheet title="Devices" description="Import another device’s file to add it." onClose={onClose}>
      <Group isInset>
        {devices.map(({ id, name, isThisPhone }) => (
          <CheckRow
            key={id}
            role="radio"
            title={name}
            description={isThisPhone ? 'This phone' : null}
            isChecked={id === record.deviceId}
            onPress={() => show(id)}
          />
        ))}
      </Group>
      <Action label="Edit name or design capacity" icon={Pencil} onPress={edit} />
    </Sheet>
  );
}
