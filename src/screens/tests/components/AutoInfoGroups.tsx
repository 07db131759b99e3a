import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { describeAutoInfo, type AutoInfo, type Fact } from '@/domain/inspection/auto-info';
import { useFormat } from '@/state/hooks';

const toRow = ({ label, value }: Fact) => <Row key={label} title={label} value={value} />;

export function AutoInfoGroups({ info }: { info: AutoInfo }) {
  const { device, sensors } = describeAutoInfo(info, useFormat());
  return (
    <>
      <Group caption="Read automatically">{device.map(toRow)}</Group>
      <Group caption="Sensors" footnote="A sensor that this phone lacks or hides is not a failure.">
        {sensors.map(toRow)}
      </Group>
    </>
  );
}
