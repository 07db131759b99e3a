import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { Explainer } from '@/components/Explainer';
import { Guide } from '@/components/import/Guide';
import { ANALYTICS_GUIDE, BUG_REPORT_GUIDE } from '@/components/import/guides';
import { Remark } from '@/components/Remark';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { useServices } from '@/state/hooks';
import { AddReading } from './AddReading';

const WELCOMES = {
  ios: {
    text: 'One analytics log shows its health, what drains it and how long it lasts.',
    guide: { name: 'How to export a log', steps: ANALYTICS_GUIDE },
  },
  android: {
    text: 'Get an estimate in one tap. A bug report adds the exact figure and what drains it.',
    guide: { name: 'How to make a bug report', steps: BUG_REPORT_GUIDE },
  },
};

export function FirstRun() {
  const { text, guide } = WELCOMES[useServices().phone.system];
  return (
    <>
      <Explainer icon={BatteryMedium} title="How worn is your battery?" text={text}>
        <AddReading />
      </Explainer>
      <Guide {...guide} />
      <Remark>{DISCLAIMERS.privacy}</Remark>
    </>
  );
}
