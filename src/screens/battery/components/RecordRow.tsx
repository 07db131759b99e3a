import { Row } from '@/components/Row';
import { healthPct } from '@/domain/battery/health';
import type { BatteryRecord } from '@/domain/battery/record';
import { dotted } from '@/domain/text';
import { useFormat } from '@/state/hooks';

export function RecordRow({ record, onPress }: { record: BatteryRecord; onPress(): void }) {
  const format = useFormat();
  return (
    <Row
      title={format.date(record.measuredAt)}
      description={dotted(
        format.mah(record.fullChargeCapacityMah),
        record.cycleCount !== null && format.count(record.cycleCount, 'cycle'),
        record.capacityMethod === 'estimated' && 'estimate',
      )}
      value={format.health(healthPct(record))}
      onPress={onPress}
    />
  );
}
