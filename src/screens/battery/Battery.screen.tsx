import { ImportStatus } from '@/components/import/ImportStatus';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import type { BatteryOverview } from '@/services/battery/overview.service';
import { useOverviewQuery } from '@/state/battery.api';
import { useAppSelector, usePreference } from '@/state/hooks';
import { selectIsImporting } from '@/state/import.slice';
import { AddReading } from './components/AddReading';
import { DrainCard } from './components/DrainCard';
import { FiguresCard } from './components/FiguresCard';
import { FirstRun } from './components/FirstRun';
import { HealthCard } from './components/HealthCard';
import { HistoryCard } from './components/HistoryCard';
import { RecentRecords } from './components/RecentRecords';
import { RuntimeCard } from './components/RuntimeCard';
import { VerdictCard } from './components/VerdictCard';

export function BatteryScreen() {
  const [deviceId] = usePreference('deviceId');
  const isImporting = useAppSelector(selectIsImporting);
  return (
    <Loaded query={useOverviewQuery(deviceId)}>
      {(overview) => (
        <Page showsTop={isImporting}>
          <ImportStatus />
          {overview ? <Overview {...overview} /> : <FirstRun />}
        </Page>
      )}
    </Loaded>
  );
}

function Overview({ device, devices, latest, recent, trend, usage }: BatteryOverview) {
  return (
    <>
      <HealthCard device={device} devices={devices} record={latest} />
      <AddReading />
      <VerdictCard device={device} latest={latest} trend={trend} />
      <FiguresCard record={latest} />
      <RuntimeCard usage={usage} isThisPhone={device.isThisPhone} />
      <DrainCard usage={usage} />
      <HistoryCard trend={trend} replacedAt={device.batteryReplacedAt} />
      <RecentRecords deviceId={device.id} records={recent} />
    </>
  );
}
