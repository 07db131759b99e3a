import Activity from 'lucide-react-native/icons/activity';
import Gauge from 'lucide-react-native/icons/gauge';
import Zap from 'lucide-react-native/icons/zap';
import { Panel } from '@/components/Panel';
import { StatTrio } from '@/components/StatTrio';
import { Tag } from '@/components/Tag';
import { Body, Caption } from '@/components/Type';
import type { Charge, ChargeSession } from '@/domain/charging/session';
import { useFormat } from '@/state/hooks';
import { bandSentence, describeSpan, statusTag, whyNoEstimate } from '../wording';
import { ChargeChart } from './ChargeChart';

/** A session's estimate and its curve, live or past. */
export function ChargeCards({ title, charge }: { title: string; charge: Charge }) {
  const format = useFormat();
  const { session, curve } = charge;
  // Until there is an estimate, the chart is all there is to see.
  const isWaiting = session.state === 'running' && session.avgPctPerMin === null;
  const tag = statusTag(session);
  return (
    <>
      {isWaiting && <ChargeChart curve={curve} />}
      <Panel
        title={title}
        subtitle={describeSpan(session, format)}
        accessory={tag && <Tag {...tag} />}
      >
        {session.avgPctPerMin === null ? (
          <Body>{whyNoEstimate(charge, format)}</Body>
        ) : (
          <Estimate session={session} />
        )}
        {session.measuredCurrentMa !== null && (
          <Caption>{`The phone’s own gauge measured ${format.ma(session.measuredCurrentMa)} into the battery. A phone with two cells may show half.`}</Caption>
        )}
      </Panel>
      {!isWaiting && <ChargeChart curve={curve} />}
    </>
  );
}

function Estimate({ session }: { session: ChargeSession }) {
  const format = useFormat();
  const stats = [
    { icon: Gauge, label: 'Speed', value: format.pctPerMin(session.avgPctPerMin) },
    { icon: Activity, label: 'Current', value: format.ma(session.estCurrentMa) },
    { icon: Zap, label: 'Battery power', value: format.watts(session.estPowerW) },
  ];
  return (
    <>
      <StatTrio stats={stats} />
      <Caption>{bandSentence(session, format)}</Caption>
    </>
  );
}
