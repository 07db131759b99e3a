import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { getLocales } from 'expo-localization';
import { Dimensions, PixelRatio, Platform } from 'react-native';
import type { Phone } from '@/domain/phone';

const isIos = Platform.OS === 'ios';
const [locale] = getLocales();
const { width, height } = Dimensions.get('screen');

export const phone: Phone = {
  // `Device.osName` can be a build fingerprint on Android.
  system: isIos ? 'ios' : 'android',
  systemVersion: Device.osVersion,
  modelName: Device.modelName,
  // Android has no `modelId`. Its `modelName` is the `ro.product.model` of its bug reports.
  modelId: isIos ? Device.modelId : Device.modelName,
  screen: { width, height, scale: PixelRatio.get() },
  locale: locale.languageTag,
  temperatureUnit: locale.temperatureUnit ?? 'celsius',
  appVersion: Constants.expoConfig?.version ?? null,
};
