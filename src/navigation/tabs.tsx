import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Zap from 'lucide-react-native/icons/zap';
import { Glyph } from '@/components/Glyph';
import { BatteryScreen } from '@/screens/battery/Battery.screen';
import { ChargingScreen } from '@/screens/charging/Charging.screen';
import { MonitorScreen } from '@/screens/monitor/Monitor.screen';
import { StorageScreen } from '@/screens/storage/Storage.screen';
import { TestsScreen } from '@/screens/tests/Tests.screen';
import { screenBoundary } from './ScreenBoundary';
import { TabDock } from './TabDock';
import { TabSlab } from './TopSlab';

function withIcon(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, size }) => (
      <Glyph
        icon={icon}
        size={size}
        color={focused ? 'foreground' : 'muted'}
        strokeWidth={focused ? 2.4 : 1.8}
      />
    ),
  };
}

export const tabs = createBottomTabNavigator({
  tabBar: (props) => <TabDock {...props} />,
  screenLayout: screenBoundary,
  screenOptions: { header: ({ route }) => <TabSlab title={route.name} /> },
  screens: {
    Battery: { screen: BatteryScreen, options: withIcon(BatteryMedium) },
    Charging: { screen: ChargingScreen, options: withIcon(Zap) },
    Monitor: { screen: MonitorScreen, options: withIcon(Activity) },
    Storage: { screen: StorageScreen, options: withIcon(HardDrive) },
    Tests: { screen: TestsScreen, options: withIcon(ClipboardCheck) },
  },
});
