import { useNavigation } from '@react-navigation/native';
import { Action } from '@/components/Action';
import { Group } from '@/components/Group';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import type { BatteryRecord } from '@/domain/battery/record';
import type { Format } from '@/domain/format';
import { dotted } from '@/domain/text';
import { useYardsticksQuery } from '@/state/charging.api';
import { useFormat } from '@/state/hooks';

/** This phone's latest record and its peak session, to set a result beside. */
export function Yardsticks() {
  const navigation = useNavigation();
  const format = useFormat();
  const { data } = useYardsticksQuery();
  if (!data) return null;

  const { record, peak } = data;
  return (
    <>
      {!record && (
        <Panel
          title="Import a record for mA and W"
          subtitle="Without this phone’s capacity and voltage, a session gives %/min only."
        >
          <Action
            label="Import on the Battery tab"
            onPress={() => navigation.navigate('Tabs', { screen: 'Battery' }, { pop: true })}
          />
        </Panel>
      )}
      <Group caption="For comparison">
        {record && (
          <Row
            title="Capacity"
            description={`Record of ${format.date(record.measuredAt)}`}
            value={format.mah(record.fullChargeCapacityMah)}
          />
        )}
        {record && <Row title="Voltage range" value={voltageRange(record, format)} />}
        {peak && (
          <Row
            title="Peak session"
            description={dotted(
              peak.chargerName,
              format.day(peak.startedAt),
              format.watts(peak.estPowerW),
            )}
            value={format.pctPerMin(peak.avgPctPerMin)}
          />
        )}
      </Group>
    </>
  );
}

function voltageRange({ voltageMinMv, voltageMaxMv }: BatteryRecord, format: Format) {
  if (voltageMinMv === null || voltageMaxMv === null) return null;
  return `${format.volts(voltageMinMv)} to ${format.volts(voltageMaxMv)}`;
}
