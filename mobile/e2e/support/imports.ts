import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Phone } from './Phone';

const BACKEND_DIRECTORY = path.join(__dirname, '../../../backend');
const LAST_DATE = 'date(2027, 1, 9)';

/** The server starts a process for an upload, which takes seconds on a slow machine. */
export const IMPORT_TIMEOUT = { timeout: 60_000 };

/** Returns two years of synthetic history from backend/dev/sample_exports.py. */
export function buildSampleExport(source: 'myfitnesspal' | 'strong'): Buffer {
  const script = [
    'import sys; from datetime import date; from dev import sample_exports',
    `sys.stdout.buffer.write(sample_exports.build_${source}_export(${LAST_DATE}, 730))`,
  ].join('\n');
  return execFileSync('.venv/bin/python', ['-c', script], { cwd: BACKEND_DIRECTORY });
}

export async function openDataImport(phone: Phone): Promise<void> {
  await phone.openTab('Profile');
  await phone.getButton(new RegExp(phone.t('dataImport.title'))).click();
}

export async function chooseFile(phone: Phone, name: string, content: Buffer | string) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone
    .getButton(phone.t('dataImport.chooseFile'))
    .or(phone.getButton(phone.t('dataImport.chooseAnother')))
    .click();
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}
