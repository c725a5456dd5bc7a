import { act, screen } from '@testing-library/react-native';

import type { ReceivedData } from '@/domain/notifications/notification';
import type { PermissionStatus } from '@/services/permission';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage, buildReport } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { startNewPromise } from '@test/promises';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

function buildTap(data: ReceivedData) {
  return { action: 'open', data, deliveredAt: new Date() } as const;
}

async function renderWithPermission(
  status: PermissionStatus,
  api = new InMemoryApi(buildAccount()),
) {
  const services = createTestServices(api);
  services.push.permission.status = status;
  return renderApp(api, services);
}

async function launchFromPush(api: InMemoryApi, data: ReceivedData) {
  const services = createTestServices(api);
  services.push.emitEvent(buildTap(data));
  await renderApp(api, services);
}

function listRegisteredTokens(api: InMemoryApi): Promise<string[]> {
  const requests = api.requests.filter(({ url }) => url.endsWith('/devices'));
  return Promise.all(requests.map(async (request) => (await request.json()).token));
}

test.each([
  ['granted', ['fake-push-token']],
  ['denied', []],
] as const)('with permission %s, the registered tokens are %j', async (status, expected) => {
  const { api } = await renderWithPermission(status);

  expect(await listRegisteredTokens(api)).toEqual(expected);
});

test('a changed token is registered', async () => {
  const { api, services } = await renderWithPermission('granted');

  services.push.token.setState({ token: 'next-token' });
  await advanceTime(100);

  expect(await listRegisteredTokens(api)).toEqual(['fake-push-token', 'next-token']);
});

test('a failed registration is retried', async () => {
  const api = new InMemoryApi(buildAccount());
  const outage = buildErrorResponse(503, 'service_unavailable');
  api.setRoute('PUT /devices', jest.fn().mockReturnValueOnce(outage));
  await renderWithPermission('granted', api);

  await advanceTime(5000);

  expect(await listRegisteredTokens(api)).toHaveLength(2);
});

test('a coach message appears live and is marked', async () => {
  const { api } = await renderApp();

  api.storeRecord('messages', buildMessage({ role: 'coach_proactive', text: 'How is the knee?' }));
  await advanceTime(1000);

  expect(screen.getByText('How is the knee?')).toBeVisible();
  expect(screen.getByText('From your coach')).toBeVisible();
});

test('a new report marks the Profile tab', async () => {
  const { api } = await renderApp();

  api.storeRecord('reports', buildReport());
  await advanceTime(1000);

  // An open sheet would hide the tabs from this query.
  expect(screen.getByRole('tab', { name: 'Profile, new letter' })).toBeVisible();
});

test('a tapped message push opens Chat', async () => {
  const { services } = await renderApp();
  await pressControl('Profile', 'tab');

  await act(async () => services.push.emitEvent(buildTap({ kind: 'coach_message' })));

  expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
});

test('a tapped push closes the sheet that would cover its screen', async () => {
  const { services } = await renderApp();
  await pressControl('Quick add');

  await act(async () => services.push.emitEvent(buildTap({ kind: 'coach_message' })));
  await advanceTime(1000);

  // An open sheet would hide the tabs from this query.
  expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
});

test('a tapped push leaves a form with unsaved input open', async () => {
  const { services } = await renderApp();
  await startNewPromise();

  await act(async () => services.push.emitEvent(buildTap({ kind: 'coach_message' })));
  await advanceTime(1000);

  expect(screen.getByLabelText('I promise to')).toHaveDisplayValue('Read');
});

test('a push that launches the app opens its report before the report has synced', async () => {
  const api = new InMemoryApi(buildAccount());
  const report = buildReport();
  api.setRoute('GET /reports/{id}', () => report);

  await launchFromPush(api, { kind: 'report', reportId: report.id });

  expect(await screen.findByText(report.suggestion)).toBeVisible();
});

test('a report that failed to load is loaded by a retry', async () => {
  const api = new InMemoryApi(buildAccount());
  const report = buildReport();
  api.setRoute('GET /reports/{id}', () => buildErrorResponse(503, 'service_unavailable'));
  await launchFromPush(api, { kind: 'report', reportId: report.id });
  api.setRoute('GET /reports/{id}', () => report);

  await pressControl('Try again');

  expect(screen.getByText(report.suggestion)).toBeVisible();
});
