import { Page } from '@/components/Page';
import { ThisPhone } from './components/ThisPhone';

export function DeviceInfoScreen() {
  return (
    <Page>
      <ThisPhone />
    </Page>
  );
}
