import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.cellgauge';
const SURFACE = { light: '#f5f5f5', dark: '#060607' };

const PROMPTS = {
  camera: 'Cellgauge shows a live picture so that you can test the cameras. It takes no photos.',
  microphone:
    'Cellgauge records a few seconds to test the microphone, plays them back and deletes them.',
  motion: 'Cellgauge checks that the motion sensors answer. It keeps none of their readings.',
  photos:
    'Cellgauge looks through your photos and videos, on this phone only, to find those that waste space.',
};

// Apple's codes for why an app calls each of these.
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  SystemBootTime: ['35F9.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  UserDefaults: ['CA92.1'],
};

// Libraries and the project template ask for these, and no feature uses them.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'ACTIVITY_RECOGNITION',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
];

const SHARED_TYPES = ['application/*', 'text/*'];

const config: ExpoConfig = {
  name: 'Cellgauge',
  slug: 'cellgauge',
  scheme: 'cellgauge',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // An analytics log has no file type of its own, so the app offers to open any data.
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Log, diagnosis or backup',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.data'],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: SURFACE.dark,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    './plugins/with-nothing-leaving',
    ['expo-audio', { microphonePermission: PROMPTS.microphone, enableBackgroundPlayback: false }],
    // Before Android 11 the system deletes photos without asking.
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
    [
      'expo-camera',
      {
        cameraPermission: PROMPTS.camera,
        microphonePermission: PROMPTS.microphone,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PROMPTS.photos,
        savePhotosPermission: false,
        granularPermissions: ['photo', 'video'],
      },
    ],
    ['expo-sensors', { motionPermission: PROMPTS.motion }],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: SHARED_TYPES,
          multipleShareMimeTypes: SHARED_TYPES,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: SURFACE.light,
        dark: { backgroundColor: SURFACE.dark },
      },
    ],
  ],
};

export default config;
