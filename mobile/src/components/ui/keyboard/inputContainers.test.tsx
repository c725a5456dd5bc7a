import { render } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ThemeContext, themes } from '@/theme/theme';

import { BaseInput } from '../fields/BaseInput';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../..');
/** Matches an import of the component, but not of its type. */
const INPUT_IMPORT_PATTERN = /import \{[^}]*(?<!type )\b(BottomSheet)?TextInput\b[^}]*\}/;

test('only BaseInput and the chat composer import a text input', () => {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!\.test(\.android)?)\.tsx?$/.test(filePath))
    .filter((filePath) =>
      INPUT_IMPORT_PATTERN.test(readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8')),
    );

  // ChatScreen's own KeyboardAvoidingView keeps the composer above the keyboard.
  expect(filePaths.map((filePath) => path.basename(filePath)).sort()).toEqual([
    'BaseInput.tsx',
    'ComposerInput.tsx',
  ]);
});

test('BaseInput throws outside a sheet or a KeyboardAwareScreen', () => {
  const input = (
    <ThemeContext value={themes.light}>
      <BaseInput />
    </ThemeContext>
  );

  expect(() => render(input)).toThrow('requires a sheet or a KeyboardAwareScreen');
});
