import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Caption, Headline } from '@/components/Type';
import type { Device } from '@/domain/battery/device';
import type { BatteryRecord } from '@/domain/battery/record';
import { judgeBattery } from '@/domain/battery/verdict';
import { useFormat } from '@/state/hooks';
import { verdictAnswer, verdictReasons } from '../verdict-wording';

const TAGS = {
  good: { label: 'Good', tone: 'success', icon: CircleCheck },
  ageing: { label: 'Ageing', tone: 'warning', icon: Hourglass },
  worn: { label: 'Worn', tone: 'danger', icon: Wrench },
} as const;

interface VerdictCardProps {
  device: Device;
  latest: BatteryRecord;
  trend: BatteryRecord[];
}

export function VerdictCard({ device, latest, trend }: VerdictCardProps) {
  const format = useFormat();
  const verdict = judgeBattery(latest, trend, device.ratedCycles);
  return (
    <Panel title="Should I replace it?" accessory={<Tag {...TAGS[verdict.condition]} />}>
      <View className="-mt-2 gap-2">
        <Headline>{verdictAnswer(verdict, latest)}</Headline>
        {verdictReasons(verdict, latest, format).map((reason) => (
          <Caption key={reason}>{reason}</Caption>
        ))}
      </View>
    </Panel>
  );
}
