import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

const BACKEND_DIRECTORY = path.join(__dirname, '../../../backend');
const START_TIMEOUT_MS = 90_000;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the dev API on a free port, with a database that is dropped when it stops. */
export async function startApiProcess(): Promise<{ url: string; stop(): Promise<void> }> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const api = spawn('.venv/bin/python', ['-m', 'dev', '--temporary-database'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, API_HOST: '127.0.0.1', API_PORT: String(port), PUBLIC_BASE_URL: url },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(api, 'exit');
  const isReadyOrExited = async () =>
    api.exitCode !== null || (await fetch(`${url}/health/ready`).catch(() => null))?.ok;
  await expect.poll(isReadyOrExited, { timeout: START_TIMEOUT_MS }).toBe(true);
  if (api.exitCode !== null) throw new Error(`The dev API exited with code ${api.exitCode}.`);
  return {
    url,
    async stop() {
      api.kill('SIGINT');
      await exit;
    },
  };
}
