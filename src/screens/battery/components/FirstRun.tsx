import { Guide } from '@/components/import/Guide';
import { ANALYTICS_GUIDE, BUG_REPORT_GUIDE } from '@/components/import/guides';
import { Remark } from '@/components/Remark';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { useServices } from '@/state/hooks';
import { AddReading } from './AddReading';

export function FirstRun() {
  const { phone } = useServices();
  return (
    <>
      {phone.system === 'ios' ? (
        <Guide name="See how worn your battery is" steps={ANALYTICS_GUIDE} />
      ) : (
        <Guide name="For drain and exact wear" steps={BUG_REPORT_GUIDE} />
      )}
      <AddReading />
      <Remark>{DISCLAIMERS.privacy}</Remark>
    </>
  );
}
