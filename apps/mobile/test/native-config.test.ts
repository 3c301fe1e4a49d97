import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = join(__dirname, '..');

// Introspection runs the same config plugins as `expo prebuild`, without writing a project.
const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  }),
)._internal.modResults;
const { manifest } = android.manifest;

/** Applies Gradle's manifest merge: the app's and the libraries' permissions, less the removed. */
function listAndroidPermissions() {
  const libraryManifests = globSync(
    join(
      APP_DIRECTORY,
      '../../node_modules/{expo-*,@react-native-community/*}/android/src/main/AndroidManifest.xml',
    ),
  );
  const permissions = new Set(
    libraryManifests.flatMap((path) =>
      [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
        (match) => String(match[1]),
      ),
    ),
  );
  for (const { $: attributes } of manifest['uses-permission']) {
    permissions[attributes['tools:node'] === 'remove' ? 'delete' : 'add'](
      attributes['android:name'],
    );
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

test('Info.plist declares only the permissions in use', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    // expo-dev-client removes this one in a build phase of every release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("no usage string is a module's default", () => {
  expect(JSON.stringify(ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
});

test('iOS asks for approximate location', () => {
  expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
});

test('iOS has no background modes', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('the merged Android manifest declares only the permissions in use', () => {
  expect(listAndroidPermissions()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    // Without it, expo-screen-capture throws at launch on Android 14.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('a release build forbids cleartext traffic', () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});
