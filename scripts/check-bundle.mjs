// Exports the production app for iOS and Android, and fails if a bundle has a dev or test module,
// lacks the debug id that matches a crash report to its source map, or is too large.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('mobile/.expo/production-export');
const NON_PRODUCTION_MODULE = /^\/?mobile\/(dev|test|e2e)\//;
const SENTRY_DEBUG_ID_PREFIX = 'sentry-dbid-';
const MAX_BUNDLE_MEGABYTES = 9;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const options = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
// The Hermes compiler has no Linux build for Arm.
if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
execFileSync('expo', ['export', ...options, '--output-dir', OUTPUT_DIRECTORY], {
  cwd: 'mobile',
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { sources, debugId } = readJson(`${bundle}.map`);
  if (!sources.includes('/mobile/index.ts')) {
    throw new Error(`The ${platform} source map does not list /mobile/index.ts.`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_MODULE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
  const content = readFileSync(path.join(OUTPUT_DIRECTORY, bundle));
  if (!content.includes(SENTRY_DEBUG_ID_PREFIX + debugId)) {
    throw new Error(`The ${platform} bundle lacks its source map's debug id, ${debugId}.`);
  }
  const megabytes = content.length / 1e6;
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new Error(`The ${platform} bundle is ${megabytes} MB, over ${MAX_BUNDLE_MEGABYTES} MB.`);
  }
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB, none from dev/`);
}
