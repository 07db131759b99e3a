import { useNavigation } from '@react-navigation/native';
import FileCog from 'lucide-react-native/icons/file-cog';
import { Group } from '@/components/Group';
import { Guide } from '@/components/import/Guide';
import { BUG_REPORT_GUIDE, SYSDIAGNOSE_GUIDE } from '@/components/import/guides';
import { ImportAction } from '@/components/import/ImportAction';
import { ImportPage } from '@/components/import/ImportPage';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import type { DeviceConfig } from '@/domain/config/config';
import { useConfigsQuery } from '@/state/configs.api';
import { useFormat, useServices } from '@/state/hooks';
import { ThisPhone } from './components/ThisPhone';

export function DeviceInfoScreen() {
  const { phone } = useServices();
  return (
    <ImportPage footer={<ImportAction label="Import Diagnosis" tone="main" />}>
      <Loaded query={useConfigsQuery()}>{(configs) => <Configurations configs={configs} />}</Loaded>
      <ThisPhone />
      <Guide
        name="How to make a diagnosis"
        steps={phone.system === 'ios' ? SYSDIAGNOSE_GUIDE : BUG_REPORT_GUIDE}
      />
    </ImportPage>
  );
}

function Configurations({ configs }: { configs: DeviceConfig[] }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Group caption="Configurations">
      {configs.map(({ id, label, importedAt }) => (
        <Row
          key={id}
          icon={FileCog}
          title={label}
          description={`Imported ${format.date(importedAt)}`}
          onPress={() => navigation.navigate('Configuration', { id })}
        />
      ))}
    </Group>
  );
}
