import type { Volume } from '@/ports/hardware';

// Merely loading the library takes over the iOS audio session, so it waits for the Buttons test.
const library = async () => (await import('react-native-volume-manager')).VolumeManager;

export const volume: Volume = {
  async get() {
    const manager = await library();
    return (await manager.getVolume()).volume;
  },
  async set(value) {
    const manager = await library();
    await manager.setVolume(value);
    // On iOS, setting the volume hides the system's slider until it is asked for again.
    await manager.showNativeVolumeUI({ enabled: true });
  },
  async watch(listener) {
    const manager = await library();
    // iOS reports changes only to an active audio session, and a lock or a tone ends that.
    await manager.setActive(true, false);
    // With the system's slider hidden, Android's keys always move the media volume.
    await manager.showNativeVolumeUI({ enabled: false });
    const subscription = manager.addVolumeListener(({ volume: value, type = 'music' }) => {
      if (type === 'music') listener(value);
    });
    return async () => {
      subscription.remove();
      await manager.showNativeVolumeUI({ enabled: true });
    };
  },
};
