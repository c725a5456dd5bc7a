import { screen } from '@testing-library/react-native';

import type { Account } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/renderApp';

async function openMyCoach(account: Partial<Account> = {}) {
  const app = await renderApp(new InMemoryApi(buildAccount(account)));
  await pressControl('Profile', 'tab');
  await pressControl(/^My coach/);
  return app;
}

async function saveName(name: string): Promise<void> {
  await pressControl(/^Your name/);
  await fillField('Your name', name);
  await pressControl('Save');
}

test('a press on a tone saves it', async () => {
  const { api } = await openMyCoach();

  await pressControl('Plain', 'radio');

  expect(api.account.coachTone).toBe('plain');
});

test('a name that is saved offline heads Profile', async () => {
  const { api } = await openMyCoach();
  api.isReachable = false;

  await saveName('Mina');
  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Mina' })).toBeVisible();
});

test.each([
  ['  Mina \u3000 Kim ', 'Mina Kim'],
  [' ', null],
])('the input %j is saved as %j', async (input, expected) => {
  const { api } = await openMyCoach({ displayName: 'Sol' });

  await saveName(input);

  expect(api.account.displayName).toBe(expected);
});

test('a name over the limit gets an error that names the limit', async () => {
  await openMyCoach();

  await saveName('a'.repeat(31));

  expect(screen.getByRole('alert')).toHaveTextContent(/30/);
});

test('the screen leads to the memories', async () => {
  await openMyCoach();

  await pressControl(/^What Haru remembers/);

  expect(screen.getByText('Nothing yet')).toBeVisible();
});
