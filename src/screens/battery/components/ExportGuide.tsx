import { Guide } from '@/components/import/Guide';
import { ANALYTICS_GUIDE, BUG_REPORT_GUIDE } from '@/components/import/guides';
import { useServices } from '@/state/hooks';

const GUIDES = {
  ios: { name: 'How to export a log', steps: ANALYTICS_GUIDE },
  android: { name: 'How to make a bug report', steps: BUG_REPORT_GUIDE },
};

export function ExportGuide() {
  return <Guide {...GUIDES[useServices().phone.system]} />;
}
