import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { QUICK_ACTION_NAMES } from '@/services/quickActions/quickActions';
import { runPrebuild } from '@test/prebuild';

import resolveConfig from './app.config';
import appJson from './app.json';
import en from './locales/en.json';
import es from './locales/es.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';

/** expo-dev-client removes this key from release builds. */
const DEVELOPMENT_PROMPT_KEY = 'NSLocalNetworkUsageDescription';
const XCODE_PROJECT_PATH = 'ios/Haru.xcodeproj/project.pbxproj';
const SENTRY_ENVIRONMENT = {
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.test/1',
  SENTRY_URL: 'https://sentry.test/',
  SENTRY_ORG: 'example-organization',
  SENTRY_PROJECT: 'example-project',
};

let outputDirectory: string;

function readOutput(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function readInfoPlist() {
  return plist.parse(readOutput('ios/Haru/Info.plist'));
}

function readManifest() {
  const manifestPath = path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

beforeAll(() => {
  outputDirectory = runPrebuild(SENTRY_ENVIRONMENT);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the generated iOS project', () => {
  test('adopts the scene lifecycle, which the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test('leaves starting React Native to the scene delegate', () => {
    expect(readOutput('ios/Haru/AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('has only the entitlements that a feature uses', () => {
    const entitlements = plist.parse(readOutput('ios/Haru/Haru.entitlements'));

    expect(Object.keys(entitlements).sort()).toEqual([
      'aps-environment',
      'com.apple.developer.applesignin',
      'com.apple.developer.healthkit',
      'com.apple.developer.healthkit.access',
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('has the permission prompts of the English locale', () => {
    const prompts = Object.entries(readInfoPlist()).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PROMPT_KEY,
    );

    expect(Object.fromEntries(prompts)).toEqual(en.ios);
  });

  test.each(Object.entries({ es, ko, ja }))('has every prompt in %s', (locale, prompts) => {
    const strings = readOutput(`ios/Haru/Supporting/${locale}.lproj/InfoPlist.strings`);

    expect(Object.keys(prompts.ios)).toEqual(Object.keys(en.ios));
    for (const prompt of Object.values(prompts.ios)) expect(strings).toContain(prompt);
  });

  test('allows plain HTTP only on the local network', () => {
    expect(readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('opens haru:// links', () => {
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('haru');
  });

  test('bundles the alarm sound', () => {
    expect(readOutput(XCODE_PROJECT_PATH)).toContain('alarm.wav in Resources');
  });

  test('has an alarm sound under the 30-second limit', () => {
    const wav = readFileSync(path.join(outputDirectory, 'ios/Haru/alarm.wav'));
    const bytesPerSecond = wav.readUInt32LE(28);

    expect(wav.length / bytesPerSecond).toBeLessThan(30);
  });

  test('uploads source maps to Sentry', () => {
    expect(readOutput(XCODE_PROJECT_PATH)).toContain('sentry-xcode.sh');
  });
});

describe('the generated Android project', () => {
  // Gradle later merges in those that libraries declare, such as POST_NOTIFICATIONS.
  test('declares only the permissions that a feature uses', async () => {
    const permissions = (await readManifest()).manifest['uses-permission'] ?? [];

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
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_WEIGHT',
    ]);
  });

  test('excludes its data from backups', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('opens haru:// links', async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest())).toContain('haru');
  });

  test("flags a restored activity's intent before the lifecycle listeners read it", () => {
    const packageDirectory = appJson.expo.android.package.replaceAll('.', '/');

    const source = readOutput(`android/app/src/main/java/${packageDirectory}/MainActivity.kt`);

    expect(source).toMatch(/savedInstanceState != null.*LAUNCHED_FROM_HISTORY.*super\.onCreate/s);
  });

  test.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])("handles Health Connect's privacy intent %s", (action) => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(action);
  });

  test('bundles the alarm sound', () => {
    const soundPath = path.join(outputDirectory, 'android/app/src/main/res/raw/alarm.wav');

    expect(existsSync(soundPath)).toBe(true);
  });

  test('uploads source maps to Sentry', () => {
    expect(readOutput('android/app/build.gradle')).toContain('sentry.gradle');
  });
});

test.each(['ios', 'android'])("%s uploads to the environment's Sentry project", (platform) => {
  expect(readOutput(`${platform}/sentry.properties`).split('\n').slice(0, 3)).toEqual([
    'defaults.url=https://sentry.test/',
    'defaults.org=example-organization',
    'defaults.project=example-project',
  ]);
});

test('a build without a Sentry DSN has no upload plugin', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = '';

  expect(resolveConfig({ config: appJson.expo }).plugins).toEqual(appJson.expo.plugins);
});

test.each(QUICK_ACTION_NAMES)('the %s quick action has an adaptive Android icon', (name) => {
  const icon = readOutput(`android/app/src/main/res/mipmap-anydpi-v26/quick_action_${name}.xml`);

  expect(icon).toContain(`@color/quick_action_${name}_background_color`);
});
