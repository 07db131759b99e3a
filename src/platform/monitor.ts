import { getFreeDiskStorageAsync, getTotalDiskCapacityAsync } from 'expo-file-system/legacy';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import type { MonitorSource } from '@/ports/monitor';
import { DeviceProbes } from '../../modules/device-probes';

const NETWORK_NAMES: Partial<Record<NetworkStateType, string>> = {
  [NetworkStateType.WIFI]: 'Wi-Fi',
  [NetworkStateType.CELLULAR]: 'Cellular',
  [NetworkStateType.ETHERNET]: 'Ethernet',
  [NetworkStateType.BLUETOOTH]: 'Bluetooth',
  [NetworkStateType.VPN]: 'VPN',
};

export const monitor: MonitorSource = {
  thermal: async () => (await DeviceProbes?.thermal()) ?? null,
  cpu: async () => (await DeviceProbes?.cpu()) ?? null,
  memory: async () => (await DeviceProbes?.memory()) ?? null,
  countFrames: async (durationMs) => (await DeviceProbes?.countFrames(durationMs)) ?? null,
  async network() {
    const { type, isConnected, isInternetReachable } = await getNetworkStateAsync();
    if (type === undefined) return null;
    return {
      type: isConnected ? (NETWORK_NAMES[type] ?? 'Other') : null,
      // Android has checked the connection itself. On iOS the flag only repeats `isConnected`.
      isReachable: Platform.OS === 'android' ? (isInternetReachable ?? null) : null,
    };
  },
  // Unlike `Paths.availableDiskSpace`, this call counts the space that iOS can purge, as Settings does.
  async diskSpace() {
    const [totalBytes, freeBytes] = await Promise.all([
      getTotalDiskCapacityAsync(),
      getFreeDiskStorageAsync(),
    ]);
    return totalBytes > 0 && freeBytes <= totalBytes ? { totalBytes, freeBytes } : null;
  },
};
