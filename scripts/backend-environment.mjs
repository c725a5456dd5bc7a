import { existsSync } from 'node:fs';
import path from 'node:path';

export const backendDirectory = path.join(import.meta.dirname, '../backend');

/** Returns the backend's Python executable, or exits with the step that creates it. */
export function getPythonPath() {
  const pythonPath = path.join(backendDirectory, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    console.error("backend/.venv is missing: install the server's packages as the README shows.");
    process.exit(1);
  }
  return pythonPath;
}
