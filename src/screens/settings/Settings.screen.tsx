import { ChoiceStrip } from '@/components/ChoiceStrip';
import { Group } from '@/components/Group';
import { ImportPage } from '@/components/import/ImportPage';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Caption } from '@/components/Type';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { useFormat, usePreference, useServices } from '@/state/hooks';
import { ClearAllData } from './components/ClearAllData';
import { YourData } from './components/YourData';

const TEMPERATURE_UNITS = [
  { value: 'celsius', label: 'Celsius (°C)' },
  { value: 'fahrenheit', label: 'Fahrenheit (°F)' },
] as const;

const BYTE_UNITS = [
  { value: 'decimal', label: 'GB (1,000 MB)' },
  { value: 'binary', label: 'GiB (1,024 MiB)' },
] as const;

export function SettingsScreen() {
  const { phone } = useServices();
  const { units } = useFormat();
  const [, setTemperatureUnit] = usePreference('temperatureUnit');
  const [, setByteUnit] = usePreference('byteUnit');

  return (
    <ImportPage>
      <Panel title="Units">
        <ChoiceStrip
          label="Temperature"
          options={TEMPERATURE_UNITS}
          value={units.temperature}
          onChange={setTemperatureUnit}
        />
        <ChoiceStrip
          label="Sizes"
          options={BYTE_UNITS}
          value={units.bytes}
          onChange={setByteUnit}
        />
      </Panel>
      <YourData />
      <Group caption="Disclaimers">
        <Row title="Privacy" description={DISCLAIMERS.privacy} />
        <Row title="Runtime" description={DISCLAIMERS.runtime} />
        <Row title="Charging" description={DISCLAIMERS.charging} />
        <Row title="Hardware tests" description={DISCLAIMERS.selfCheck} />
      </Group>
      <ClearAllData />
      <Caption className="text-center">Cellgauge {phone.appVersion}</Caption>
    </ImportPage>
  );
}
