import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CompareRecordsScreen } from '@/screens/battery/CompareRecords.screen';
import { DesignCapacityScreen } from '@/screens/battery/DesignCapacity.screen';
import { EditDeviceScreen } from '@/screens/battery/EditDevice.screen';
import { RecordScreen } from '@/screens/battery/Record.screen';
import { RecordsScreen } from '@/screens/battery/Records.screen';
import { TypeReadingScreen } from '@/screens/battery/TypeReading.screen';
import { CompareChargesScreen } from '@/screens/charging/CompareCharges.screen';
import { NameChargerScreen } from '@/screens/charging/NameCharger.screen';
import { SessionScreen } from '@/screens/charging/Session.screen';
import { CompareConfigsScreen } from '@/screens/device-info/CompareConfigs.screen';
import { ConfigurationScreen } from '@/screens/device-info/Configuration.screen';
import { DeviceInfoScreen } from '@/screens/device-info/DeviceInfo.screen';
import { RenameConfigScreen } from '@/screens/device-info/RenameConfig.screen';
import { ImportQuestionScreen } from '@/screens/import/ImportQuestion.screen';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { FindingsScreen } from '@/screens/storage/Findings.screen';
import { AutoCheckScreen } from '@/screens/tests/AutoCheck.screen';
import { ManualTestScreen } from '@/screens/tests/ManualTest.screen';
import { ReportScreen } from '@/screens/tests/Report.screen';
import { screenBoundary } from './ScreenBoundary';
import { tabs } from './tabs';
import { PushedSlab } from './TopSlab';

export const stack = createNativeStackNavigator({
  screenLayout: screenBoundary,
  screenOptions: {
    // From iOS 26 a drag anywhere goes back, which would take over a touch on a chart.
    fullScreenGestureEnabled: false,
    header: ({ options, route, navigation }) => (
      <PushedSlab title={options.title ?? route.name} onBack={navigation.goBack} />
    ),
  },
  screens: {
    Tabs: { screen: tabs, options: { headerShown: false } },
    Settings: SettingsScreen,
    Import: ImportQuestionScreen,
    Records: RecordsScreen,
    Record: RecordScreen,
    CompareRecords: { screen: CompareRecordsScreen, options: { title: 'Compare' } },
    TypeReading: { screen: TypeReadingScreen, options: { title: 'Type a reading' } },
    EditDevice: { screen: EditDeviceScreen, options: { title: 'Device' } },
    DesignCapacity: { screen: DesignCapacityScreen, options: { title: 'Design capacity' } },
    Session: SessionScreen,
    NameCharger: { screen: NameChargerScreen, options: { title: 'Charger' } },
    CompareCharges: { screen: CompareChargesScreen, options: { title: 'Compare' } },
    Findings: FindingsScreen,
    AutoCheck: { screen: AutoCheckScreen, options: { title: 'Auto Check' } },
    ManualTest: { screen: ManualTestScreen, options: { title: 'Manual test' } },
    Report: ReportScreen,
    DeviceInfo: { screen: DeviceInfoScreen, options: { title: 'Device Info' } },
    Configuration: ConfigurationScreen,
    RenameConfig: { screen: RenameConfigScreen, options: { title: 'Rename' } },
    CompareConfigs: { screen: CompareConfigsScreen, options: { title: 'Compare' } },
  },
});

type Stack = typeof stack;

declare module '@react-navigation/native' {
  // Types every `navigate` call in the app from the screens above.
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends Stack {}
}
