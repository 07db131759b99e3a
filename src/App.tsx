import '../global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Notices } from '@/components/Notices';
import { Navigator } from '@/navigation/Navigator';
import type { Ports } from '@/ports';
import { RecoveryScreen } from '@/screens/settings/Recovery.screen';
import { Services } from '@/state/hooks';
import { useLaunch } from '@/state/use-launch';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
const HERO_UI = { devInfo: { stylingPrinciples: false } };

export function App({ ports }: { ports: Ports }) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { outcome, retry } = useLaunch(ports);
  if (!outcome || !(fontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider>
          <HeroUINativeProviderRaw config={HERO_UI}>
            {outcome.kind === 'ready' ? (
              <Services value={outcome.context}>
                <Provider store={outcome.store}>
                  <Navigator />
                </Provider>
              </Services>
            ) : (
              <RecoveryScreen problem={outcome.kind} file={ports.databaseFile} onRetry={retry} />
            )}
            <Notices />
            <StatusBar style="auto" />
          </HeroUINativeProviderRaw>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
