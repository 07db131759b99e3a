import { useNavigation } from '@react-navigation/native';
import { Action } from '@/components/Action';
import { LiveBanner } from '@/components/LiveBanner';
import { countOf, ITEM_NAMES, untestedItems } from '@/domain/inspection/report';
import { useResumableQuery } from '@/state/reports.api';

export function ResumeBanner() {
  const navigation = useNavigation();
  const { data: report } = useResumableQuery();
  const next = report && untestedItems(report.items)[0];
  if (!report || !next) return null;

  const { id: reportId, items } = report;
  const done = items.length - countOf('untested', items);
  return (
    <LiveBanner
      overline="Test in progress"
      title={`${done} of ${items.length} done`}
      detail={`Next: ${ITEM_NAMES[next]}`}
      action={
        <Action
          label="Resume"
          tone="main"
          onPress={() => navigation.navigate('ManualTest', { reportId })}
        />
      }
    />
  );
}
