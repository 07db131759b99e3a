import type { StaticScreenProps } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { ComparisonHeads, ComparisonRow } from '@/components/Comparison';
import { Explainer } from '@/components/Explainer';
import { Group } from '@/components/Group';
import { LoadedPair } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { compareCharges } from '@/domain/charging/compare';
import type { Charge } from '@/domain/charging/session';
import { bandAround, type Speed } from '@/domain/charging/speed';
import { mapPair, type Pair } from '@/domain/pair';
import { useChargeQuery } from '@/state/charging.api';
import { useFormat } from '@/state/hooks';
import { WithDisclaimer } from './components/WithDisclaimer';
import { describeSpan } from './wording';

export function CompareChargesScreen({ route }: StaticScreenProps<{ ids: Pair<string> }>) {
  const [firstId, secondId] = route.params.ids;
  return (
    <WithDisclaimer>
      <LoadedPair queries={[useChargeQuery(firstId), useChargeQuery(secondId)]}>
        {(charges) => (
          <Page>
            <Compared charges={charges} />
          </Page>
        )}
      </LoadedPair>
    </WithDisclaimer>
  );
}

function Compared({ charges }: { charges: Pair<Charge> }) {
  const format = useFormat();
  const comparison = compareCharges(charges[0].curve, charges[1].curve);
  if (!comparison) {
    return (
      <Explainer
        icon={Scale}
        title="These share no levels"
        text="Every phone slows as it fills, so only the same levels can be compared. Run both from about the same level."
      />
    );
  }

  const { fromPct, toPct, speeds, faster } = comparison;
  const names = mapPair(
    charges,
    ({ session }) => session.chargerName ?? format.dateTime(session.startedAt),
  );
  const levels = `Compared from ${format.pct(fromPct)} to ${format.pct(toPct)}, which both covered.`;
  const band = ({ pctPerMin, uncertainty }: Speed) =>
    `${mapPair(bandAround(pctPerMin, uncertainty), format.hundredths).join('–')}%/min`;

  return (
    <>
      <Explainer
        icon={Scale}
        title={faster === null ? 'Too close to call' : `${names[faster]} is faster`}
        text={faster === null ? `${levels} Their likely ranges overlap.` : levels}
      />
      <ComparisonHeads names={names} />
      <Group>
        <ComparisonRow
          label="Speed"
          values={mapPair(speeds, (speed) => format.pctPerMin(speed.pctPerMin))}
        />
        <ComparisonRow label="Likely range" values={mapPair(speeds, band)} />
        <ComparisonRow
          label="Whole session"
          values={mapPair(charges, ({ session }) => describeSpan(session, format))}
        />
      </Group>
    </>
  );
}
