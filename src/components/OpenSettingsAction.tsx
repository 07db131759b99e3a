import { useOpenSettingsMutation } from '@/state/device.api';
import { Action } from './Action';

export function OpenSettingsAction() {
  const [openSettings] = useOpenSettingsMutation();
  return <Action label="Open Settings" tone="main" onPress={openSettings} />;
}
