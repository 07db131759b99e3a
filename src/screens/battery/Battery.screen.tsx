import { ImportPage } from '@/components/import/ImportPage';
import { Loaded } from '@/components/Loaded';
import type { BatteryOverview } from '@/services/battery/overview.service';
import { useOverviewQuery } from '@/state/battery.api';
import { usePreference } from '@/state/hooks';
import { AddReading } from './components/AddReading';
import { FiguresCard } from './components/FiguresCard';
import { FirstRun } from './components/FirstRun';
import { HealthCard } from './components/HealthCard';
import { HistoryCard } from './components/HistoryCard';
import { RecentRecords } from './components/RecentRecords';
import { UsageCards } from './components/UsageCards';
import { VerdictCard } from './components/VerdictCard';

export function BatteryScreen() {
  const [deviceId] = usePreference('deviceId');
  return (
    <Loaded query={useOverviewQuery(deviceId)}>
      {(overview) => (
        <ImportPage>{overview ? <Overview {...overview} /> : <FirstRun />}</ImportPage>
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
      <UsageCards usage={usage} isThisPhone={device.isThisPhone} />
      <HistoryCard trend={trend} replacedAt={device.batteryReplacedAt} />
      <RecentRecords deviceId={device.id} records={recent} />
    </>
  );
}
