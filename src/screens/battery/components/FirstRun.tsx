import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { Explainer } from '@/components/Explainer';
import { Remark } from '@/components/Remark';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { useServices } from '@/state/hooks';
import { AddReading } from './AddReading';
import { ExportGuide } from './ExportGuide';

const WELCOMES = {
  ios: 'One analytics log shows its health, what drains it and how long it lasts.',
  android: 'Get an estimate in one tap. A bug report adds the exact figure and what drains it.',
};

export function FirstRun() {
  const { phone } = useServices();
  return (
    <>
      <Explainer
        icon={BatteryMedium}
        title="How worn is your battery?"
        text={WELCOMES[phone.system]}
      >
        <AddReading />
      </Explainer>
      <ExportGuide />
      <Remark>{DISCLAIMERS.privacy}</Remark>
    </>
  );
}
