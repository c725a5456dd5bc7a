// Starts Expo for the given project directory, with the app pointed at the dev API.
import { spawnSync } from 'node:child_process';

const METRO_PORT = '8081';
const projectDirectory = process.argv[2];
const API_HOST = process.env.API_HOST ?? '127.0.0.1';
const API_PORT = process.env.API_PORT ?? '8000';

if (projectDirectory === 'mobile/dev') {
  console.log(`Browser preview: http://localhost:${METRO_PORT}`);
}
console.log(`Development build on a phone: http://${API_HOST}:${METRO_PORT}`);

const hostOption = API_HOST === '127.0.0.1' ? '--localhost' : '--lan';
const expo = spawnSync(
  'expo',
  ['start', projectDirectory, '--dev-client', hostOption, '--port', METRO_PORT],
  {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: `http://${API_HOST}:${API_PORT}`, ...process.env },
  },
);
process.exit(expo.status ?? 1);
