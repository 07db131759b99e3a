import Cpu from 'lucide-react-native/icons/cpu';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wifi from 'lucide-react-native/icons/wifi';
import { Page } from '@/components/Page';
import { Remark } from '@/components/Remark';
import { TileGrid } from '@/components/Tile';
import { reachabilityLabel } from '@/domain/monitor/readings';
import { useFormat, useServices } from '@/state/hooks';
import { LiveTile } from './components/LiveTile';
import { useMonitor } from './use-monitor';

const CAPTIONS = {
  ios: { cpu: 'Whole phone, all cores', thermal: 'As the system rates it' },
  android: {
    cpu: 'This app only: Android hides the rest',
    thermal: 'Some phones always say Normal',
  },
};

export function MonitorScreen() {
  const format = useFormat();
  const captions = CAPTIONS[useServices().phone.system];
  const { values, trails } = useMonitor();

  return (
    <Page>
      <TileGrid>
        <LiveTile
          icon={Cpu}
          title="CPU"
          reading={values.cpu}
          describe={(pct) => [format.pct(pct), captions.cpu]}
          trail={{ points: trails.cpu, minValueSpan: 20 }}
        />
        <LiveTile
          icon={MemoryStick}
          title="Memory"
          reading={values.memory}
          describe={(memory) => [
            format.bytes(memory.usedBytes),
            `used of ${format.bytes(memory.totalBytes)}`,
          ]}
          trail={{ points: trails.memory, minValueSpan: 500e6 }}
        />
        <LiveTile
          icon={Gauge}
          title="Frame rate"
          reading={values.fps}
          describe={(fps) => [`${format.whole(fps)} FPS`, 'Counted on the display']}
          trail={{ points: trails.fps, minValueSpan: 20 }}
        />
        <LiveTile
          icon={Thermometer}
          title="Thermal state"
          reading={values.thermal}
          describe={({ label }) => [label, captions.thermal]}
          trail={{ points: trails.thermal, minValueSpan: 3 }}
        />
        <LiveTile
          icon={Wifi}
          title="Network"
          reading={values.network}
          describe={(network) => [network.type ?? 'Offline', reachabilityLabel(network)]}
        />
        <LiveTile
          icon={HardDrive}
          title="Free storage"
          reading={values.disk}
          describe={(disk) => [format.bytes(disk.freeBytes), `of ${format.bytes(disk.totalBytes)}`]}
        />
      </TileGrid>
      <Remark>
        Refreshed every 2 seconds while you look. The lines show up to the last two minutes.
      </Remark>
    </Page>
  );
}
