import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useThemeColor } from 'heroui-native/hooks';
import { useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';
import { useAppDispatch, useAppSelector, useServices } from '@/state/hooks';
import { importRequested } from '@/state/import.slice';
import { stack } from './stack';

const Navigation = createStaticNavigation(stack);

const NO_FILE = 'No file came with that share. Save it to the phone, then tap Import.';

/** The screens, and the two events that move between them unasked: a share and a question. */
export function Navigator() {
  const { inbox } = useServices();
  const dispatch = useAppDispatch();
  const container = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const hasQuestion = useAppSelector((state) => state.import.question !== null);
  const [background] = useThemeColor(['background']);

  useEffect(() => {
    if (!isReady) return;
    return inbox.onReceive((files) => {
      container.navigate('Tabs', { screen: 'Battery' }, { pop: true });
      if (files.length > 0) dispatch(importRequested(files));
      else Toast.show({ type: 'error', text1: NO_FILE });
    });
  }, [isReady, inbox, container, dispatch]);

  useEffect(() => {
    if (hasQuestion) container.navigate('Import');
  }, [hasQuestion, container]);

  return (
    <Navigation
      ref={container}
      onReady={() => setIsReady(true)}
      linking={{ enabled: false, prefixes: [] }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    />
  );
}
