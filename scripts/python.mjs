// Runs the backend's Python, in the backend directory, with this script's arguments.
import { spawn } from 'node:child_process';

import { backendDirectory, getPythonPath } from './backend-environment.mjs';

const python = spawn(getPythonPath(), process.argv.slice(2), {
  cwd: backendDirectory,
  stdio: 'inherit',
});
process.on('SIGTERM', () => python.kill());
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
