import type { ExpoConfig } from 'expo/config';

const cameraPermission = 'Take profile photos and your verification selfie.';
const faceIDPermission = 'Unlock the app when app lock is on.';
const calendarPermission = 'Add a plan to your calendar when you ask.';

/** Each plugin declares every permission of its module unless it is set to false. */
export const PERMISSION_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-camera',
    {
      cameraPermission,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission,
      microphonePermission: false,
      photosPermission: 'Choose photos for your profile.',
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Find your city. Your location never leaves this phone.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
      isIosReducedAccuracyByDefault: true,
    },
  ],
  [
    'expo-calendar',
    {
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: calendarPermission,
      calendarPermission,
      remindersPermission: false,
    },
  ],
  ['expo-local-authentication', { faceIDPermission }],
  ['expo-secure-store', { faceIDPermission }],
];

/** Expo's template or a library's manifest declares these, and the app uses none. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);
