import type { StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { Action, ActionRow } from '@/components/Action';
import { DeleteAndLeave } from '@/components/DeleteAction';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { Remark } from '@/components/Remark';
import { StatTrio } from '@/components/StatTrio';
import { Warning } from '@/components/Warning';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { countOf, wasDenied, type Report, type TestResult } from '@/domain/inspection/report';
import { dotted } from '@/domain/text';
import { useFormat } from '@/state/hooks';
import {
  useRemoveReportMutation,
  useReportQuery,
  useShareReportCsvMutation,
  useShareReportPdfMutation,
} from '@/state/reports.api';
import { AutoInfoGroups } from './components/AutoInfoGroups';
import { ItemResults } from './components/ItemResults';

export function ReportScreen({ route }: StaticScreenProps<{ id: string }>) {
  const query = useReportQuery(route.params.id);
  return <Loaded query={query}>{(report) => report && <Details report={report} />}</Loaded>;
}

function Details({ report }: { report: Report }) {
  const format = useFormat();
  const [shareCsv] = useShareReportCsvMutation();
  const [sharePdf, { isLoading: isPrinting }] = useShareReportPdfMutation();
  const [removeReport] = useRemoveReportMutation();
  const denied = report.items.filter(wasDenied).length;
  const count = (result: TestResult) => format.whole(countOf(result, report.items));

  return (
    <Page>
      <Panel
        title={report.autoInfo.model ?? 'Unknown model'}
        subtitle={dotted(
          format.dateTime(report.startedAt),
          report.state === 'inProgress' && 'Unfinished',
          !report.isOfThisPhone && 'Made on another phone',
        )}
      >
        <StatTrio
          stats={[
            { icon: Check, label: 'Passed', value: count('pass') },
            { icon: X, label: 'Failed', value: count('fail') },
            { icon: SkipForward, label: 'Skipped', value: count('skipped') },
          ]}
        />
        {denied > 0 && (
          <Warning>{`${denied} failed only because a permission was denied. That hardware was not tried.`}</Warning>
        )}
        <Remark>{DISCLAIMERS.selfCheck}</Remark>
      </Panel>
      <ActionRow>
        <Action
          isInRow
          label="Share PDF"
          icon={Share}
          tone="main"
          isDisabled={isPrinting}
          onPress={() => sharePdf({ report, units: format.units })}
        />
        <Action isInRow label="Export CSV" icon={Sheet} onPress={() => shareCsv(report)} />
      </ActionRow>
      <ItemResults report={report} />
      <AutoInfoGroups info={report.autoInfo} />
      <DeleteAndLeave
        label="Delete report"
        consequence="Its results and notes go with it."
        onDelete={() => removeReport(report.id)}
      />
    </Page>
  );
}
