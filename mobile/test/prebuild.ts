import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '..');
const INPUT_PATHS = ['app.config.js', 'app.json', 'assets', 'locales', 'package.json', 'plugins'];

/** Generates `ios` and `android` in a new temporary directory, and returns its path. */
export function runPrebuild(environment: Record<string, string>): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'haru-prebuild-'));
  for (const inputPath of INPUT_PATHS) {
    const source = path.join(APP_DIRECTORY, inputPath);
    cpSync(source, path.join(outputDirectory, inputPath), { recursive: true });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, '../node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...environment },
    stdio: 'pipe',
  });
  return outputDirectory;
}
