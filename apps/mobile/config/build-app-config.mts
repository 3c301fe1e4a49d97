import { APP_NAME } from '@overlap/domain';
import type { ExpoConfig } from 'expo/config';
import { parseBuildSettings } from './build-settings.mts';
import { BLOCKED_ANDROID_PERMISSIONS, PERMISSION_PLUGINS } from './permissions.mts';

const LIGHT_BACKGROUND = '#FBF7F2';
const DARK_BACKGROUND = '#181219';
const PRIMARY = '#B4304F';

export function buildAppConfig(environment: object): ExpoConfig {
  const settings = parseBuildSettings(environment);
  const isDevelopmentBuild = settings.APP_VARIANT === 'development';
  return {
    name: APP_NAME,
    slug: 'overlap',
    scheme: 'overlap',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: settings.APP_ID,
      // From iOS 17, the calendar's event editor needs no access to the member's calendars.
      deploymentTarget: '17.0',
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: isDevelopmentBuild,
        },
      },
    },
    android: {
      package: settings.APP_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: LIGHT_BACKGROUND,
      },
    },
    plugins: [
      ...PERMISSION_PLUGINS,
      // Before Android 10 (SDK 29), the system camera needs the storage permission.
      [
        'expo-build-properties',
        { android: { minSdkVersion: 29, usesCleartextTraffic: isDevelopmentBuild } },
      ],
      ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: PRIMARY, defaultChannel: 'default' },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_API_KEY }],
      'expo-iap',
    ],
    extra: {
      apiUrl: settings.API_URL,
      hasGoogleMapsKey: Boolean(settings.GOOGLE_MAPS_API_KEY),
      eas: { projectId: settings.EAS_PROJECT_ID },
    },
  };
}
