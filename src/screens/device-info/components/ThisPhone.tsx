import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Layers from 'lucide-react-native/icons/layers';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import Scan from 'lucide-react-native/icons/scan';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { useLivePower } from '@/components/use-live-power';
import { POWER_STATE_LABELS } from '@/domain/battery/power';
import { screenLabel, systemLabel } from '@/domain/phone';
import { useDeviceStateQuery } from '@/state/device.api';
import { useFormat, useServices } from '@/state/hooks';

export function ThisPhone() {
  const { phone } = useServices();
  const format = useFormat();
  const { levelPct, state } = useLivePower();
  const { data } = useDeviceStateQuery(undefined, { refetchOnMountOrArgChange: true });
  const { disk, memory } = data ?? {};
  const { width, height, scale } = phone.screen;

  return (
    <Group
      caption="This phone"
      footnote="Storage and memory are what the system leaves to apps, which can be less than the box says."
    >
      <Row icon={Smartphone} title="Model" value={phone.modelName} />
      <Row icon={Layers} title="System" value={systemLabel(phone)} />
      <Row
        icon={Scan}
        title="Screen"
        description={`${format.whole(width)} × ${format.whole(height)} at ${format.tenths(scale)}×`}
        value={screenLabel(phone)}
      />
      <Row
        icon={HardDrive}
        title="Storage"
        description={disk && `${format.bytes(disk.freeBytes)} free`}
        value={data && format.bytes(disk?.totalBytes)}
      />
      <Row
        icon={MemoryStick}
        title="Memory"
        description={memory && `${format.bytes(memory.usedBytes)} in use`}
        value={data && format.bytes(memory?.totalBytes)}
      />
      <Row
        icon={BatteryMedium}
        title="Battery"
        description={state && POWER_STATE_LABELS[state]}
        value={format.pct(levelPct)}
      />
    </Group>
  );
}
