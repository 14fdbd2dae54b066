import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import packageJson from './package.json';

const SCREEN_COLOR = '#1a1d22';

const buildSettingsSchema = z.object({
  // The characters that both an iOS bundle identifier and an Android application id allow.
  ARMREST_BUNDLE_ID: z
    .string()
    .trim()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'Expected an id such as com.example.armrest')
    .default('app.armrest.mobile'),
  // Apple grants this entitlement per team, and signing fails for a team that lacks it.
  ARMREST_IOS_MULTICAST: z.stringbool().default(false),
});

function readBuildSettings() {
  const result = buildSettingsSchema.safeParse(process.env);
  if (!result.success) throw new Error(`Invalid build setting:\n${z.prettifyError(result.error)}`);
  return result.data;
}

const buildSettings = readBuildSettings();

const config: ExpoConfig = {
  name: 'Armrest',
  slug: 'armrest',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: SCREEN_COLOR,
  // Each screen sets its own orientation, and iOS can lock only to a declared orientation.
  orientation: 'default',
  ios: {
    bundleIdentifier: buildSettings.ARMREST_BUNDLE_ID,
    supportsTablet: true,
    entitlements: buildSettings.ARMREST_IOS_MULTICAST
      ? { 'com.apple.developer.networking.multicast': true }
      : {},
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Armrest finds and controls your gaming box and TV on your home network.',
      NSBonjourServices: [
        '_armrest._tcp',
        '_armrest-probe._tcp',
        '_androidtvremote2._tcp',
        '_airplay._tcp',
      ],
    },
  },
  android: {
    package: buildSettings.ARMREST_BUNDLE_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      // A themed icon uses only the alpha channel.
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ],
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // iOS 27 stops an app at launch that was built with its SDK and declares no scene.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Armrest uses the camera to scan the pairing code on your TV.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: SCREEN_COLOR },
    ],
    ['expo-status-bar', { style: 'light' }],
    'react-native-quick-crypto',
    './plugins/withoutDeviceTransfer',
    './plugins/withoutMlKitTelemetry',
  ],
};

export default config;
