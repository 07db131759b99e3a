import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Loaded } from '@/components/Loaded';
import { untestedItems, type Report, type TestItem } from '@/domain/inspection/report';
import { useServices } from '@/state/hooks';
import { useReportQuery } from '@/state/reports.api';
import { ItemStep } from './components/ItemStep';

/** Steps through a report's untested items, or with `retest` repeats just that one. */
export function ManualTestScreen({
  route,
}: StaticScreenProps<{ reportId: string; retest?: TestItem }>) {
  const { reportId, retest } = route.params;
  const { system } = useServices();
  const query = useReportQuery(reportId);
  useEffect(() => system.keepAwake('tests'), [system]);

  return (
    <Loaded query={query}>{(report) => report && <Steps report={report} retest={retest} />}</Loaded>
  );
}

function Steps({ report, retest }: { report: Report; retest?: TestItem }) {
  const navigation = useNavigation();
  const [[item, ...later], setRemaining] = useState(
    retest ? [retest] : untestedItems(report.items),
  );

  useEffect(() => {
    if (!item) navigation.dispatch(StackActions.popTo('Report', { id: report.id }));
  }, [item, navigation, report.id]);

  if (!item) return null;
  return (
    <ItemStep key={item} reportId={report.id} item={item} onDone={() => setRemaining(later)} />
  );
}
