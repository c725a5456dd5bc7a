import type { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';

import en from './locales/en.json';
import es from './locales/es.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';

interface NativeConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: IOSConfig.InfoPlist; entitlements: Record<string, unknown> };
}

/** expo-dev-client removes this key from release builds. */
const DEVELOPMENT_PROMPT_KEY = 'NSLocalNetworkUsageDescription';

let nativeConfig: NativeConfig;

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, { cwd: __dirname, encoding: 'utf8' });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

// Gradle later merges in those that libraries declare, such as POST_NOTIFICATIONS.
test("Android's manifest declares only the permissions that a feature uses", () => {
  const permissions = nativeConfig.android.manifest.manifest['uses-permission'] ?? [];

  const names = permissions
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);

  expect(names.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.RECORD_AUDIO',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.health.READ_SLEEP',
    'android.permission.health.READ_STEPS',
  ]);
});

test('iOS has only the entitlements that a feature uses', () => {
  expect(Object.keys(nativeConfig.ios.entitlements).sort()).toEqual([
    'aps-environment',
    'com.apple.developer.applesignin',
    'com.apple.developer.healthkit',
    'com.apple.developer.healthkit.access',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
});

test("Info.plist's permission prompts are those of the English locale", () => {
  const prompts = Object.entries(nativeConfig.ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PROMPT_KEY,
  );

  expect(Object.fromEntries(prompts)).toEqual(en.ios);
});

test.each(Object.entries({ es, ko, ja }))('%s has every permission prompt', (_locale, prompts) => {
  expect(Object.keys(prompts.ios)).toEqual(Object.keys(en.ios));
});

test('iOS allows plain HTTP only on the local network', () => {
  expect(nativeConfig.ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
