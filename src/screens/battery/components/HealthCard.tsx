import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { RoundAction } from '@/components/Action';
import { Panel } from '@/components/Panel';
import { Remark } from '@/components/Remark';
import { StatTrio } from '@/components/StatTrio';
import type { Device } from '@/domain/battery/device';
import type { BatteryRecord } from '@/domain/battery/record';
import { dotted } from '@/domain/text';
import { useFormat } from '@/state/hooks';
import { DevicesSheet } from '../Devices.sheet';
import { HealthGauge } from './HealthGauge';

interface HealthCardProps {
  device: Device;
  devices: Device[];
  record: BatteryRecord;
}

export function HealthCard({ device, devices, record }: HealthCardProps) {
  const format = useFormat();
  const [isSwitching, setIsSwitching] = useState(false);
  const showsSystemHealth = record.systemHealthPct !== null && record.capacityMethod !== 'derived';

  return (
    <Panel
      title={device.name}
      subtitle={dotted(device.isThisPhone && 'This phone', format.date(record.measuredAt))}
      accessory={
        <RoundAction label="Devices" icon={ChevronsUpDown} onPress={() => setIsSwitching(true)} />
      }
    >
      <HealthGauge record={record} />
      <StatTrio
        stats={[
          { icon: RefreshCw, label: 'Cycles', value: format.whole(record.cycleCount) },
          { icon: Zap, label: 'Voltage', value: format.volts(record.voltageMv) },
          {
            icon: Thermometer,
            label: 'Temperature',
            value: format.temperature(record.temperatureC),
          },
        ]}
      />
      {showsSystemHealth && (
        <Remark>
          {`The system’s own figure is ${format.pct(record.systemHealthPct)}. It comes from the maker’s own formula, so the two can differ by up to 15 points.`}
        </Remark>
      )}
      {isSwitching && (
        <DevicesSheet devices={devices} record={record} onClose={() => setIsSwitching(false)} />
      )}
    </Panel>
  );
}
