import type { Phone } from '@/domain/phone';

const COMMON = { locale: 'en-US', temperatureUnit: 'celsius', appVersion: 'preview' } as const;

export const PHONES: Record<Phone['system'], Phone> = {
  ios: {
    ...COMMON,
    system: 'ios',
    systemVersion: '26.3',
    modelName: 'iPhone 15',
    modelId: 'iPhone15,4',
    screen: { width: 393, height: 852, scale: 3 },
  },
  android: {
    ...COMMON,
    system: 'android',
    systemVersion: '16',
    modelName: 'Pixel 8',
    modelId: 'Pixel 8',
    screen: { width: 1080 / 2.625, height: 2400 / 2.625, scale: 2.625 },
  },
};
