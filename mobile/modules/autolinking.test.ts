import { execFileSync } from 'node:child_process';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '..');
const EXPECTED_CLASS_NAMES = {
  apple: [
    'BackupExclusionModule',
    'LaunchLinkModule',
    'LaunchLinkSubscriber',
    'StoreBillingModule',
  ],
  android: [
    'app.haru.exactalarms.ExactAlarmsModule',
    'app.haru.healthprivacyintent.HealthPrivacyIntentPackage',
    'app.haru.launchlink.LaunchLinkModule',
    'app.haru.launchlink.LaunchLinkPackage',
    'app.haru.recentspreview.RecentsPreviewModule',
    'app.haru.storebilling.StoreBillingModule',
  ],
};

test.each(Object.entries(EXPECTED_CLASS_NAMES))(
  "autolinking for %s finds the app's native classes",
  (platform, classNames) => {
    const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--json', '-p', platform];

    const output = execFileSync(process.execPath, command, { cwd: APP_DIRECTORY }).toString();

    expect(classNames.filter((name) => !output.includes(`"${name}"`))).toEqual([]);
  },
);
