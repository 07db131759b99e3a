import { Row } from '@/components/Row';
import type { ChargeSession } from '@/domain/charging/session';
import { dotted } from '@/domain/text';
import { useFormat } from '@/state/hooks';
import { describeSpan, statusTag } from '../wording';

export function SessionRow({ session, onPress }: { session: ChargeSession; onPress(): void }) {
  const format = useFormat();
  const { chargerName, startedAt, avgPctPerMin } = session;
  return (
    <Row
      title={chargerName ?? `${format.day(startedAt)}, ${format.time(startedAt)}`}
      description={dotted(
        chargerName && format.day(startedAt),
        describeSpan(session, format),
        statusTag(session)?.label,
      )}
      value={format.pctPerMin(avgPctPerMin) ?? undefined}
      onPress={onPress}
    />
  );
}
