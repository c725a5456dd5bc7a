import { screen } from '@testing-library/react-native';

import type { Account, Report } from '@/api/types';
import { shiftDate } from '@/domain/dates';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildReport, PRO_MAX_ENTITLEMENT, TODAY } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

const PRO_MAX = { entitlement: PRO_MAX_ENTITLEMENT };

async function openReports(reports: Report[], account: Partial<Account> = PRO_MAX) {
  const api = new InMemoryApi(buildAccount(account));
  for (const report of reports) api.storeRecord('reports', report);
  const app = await renderApp(api);
  await pressControl(/Profile/, 'tab');
  await pressControl(/Letters/);
  return app;
}

function buildMonthOfReports(): Report[] {
  return Array.from({ length: 30 }, (_, index) => buildReport({ date: shiftDate(TODAY, -index) }));
}

test('a report shows its suggestion and only the metrics that were logged', async () => {
  await openReports([buildReport()]);

  await pressControl(/You ran/);

  expect(screen.getByText('Fill a bottle before lunch.')).toBeVisible();
  expect(screen.getByText('1,840')).toBeVisible();
  expect(screen.queryByText('of 8 glasses')).toBeNull();
});

test('a report omits the metrics of a hidden topic', async () => {
  await openReports([buildReport()], { ...PRO_MAX, calorieTracking: false });

  await pressControl(/You ran/);

  expect(screen.queryByText('1,840')).toBeNull();
});

test('the greeting has the display name as plain text', async () => {
  await openReports([buildReport()], { ...PRO_MAX, displayName: '$t(common.save) {{name}}' });

  await pressControl(/You ran/);

  expect(screen.getByText('Good evening, $t(common.save) {{name}}.')).toBeVisible();
});

test('opening a report marks it as read', async () => {
  const { api } = await openReports([buildReport()]);
  expect(screen.getByText('New')).toBeVisible();

  await pressControl(/You ran/);
  await pressControl('Back');

  expect(screen.queryByText('New')).toBeNull();
  expect(api.listRecords('reports')).toMatchObject([{ readAt: expect.any(String) }]);
});

test('Share passes the whole text to the share sheet', async () => {
  const { services } = await openReports([buildReport()]);
  await pressControl(/You ran/);

  await pressControl('Share this letter');

  expect(services.device.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Sunday, January 10.*You ran.*Fill a bottle.*Sleep well, Haru$/s),
  );
});

test('an unexpected error of the share sheet is reported', async () => {
  const error = new Error('The activity is not available.');
  const { services } = await openReports([buildReport()]);
  jest.mocked(services.device.shareText).mockRejectedValueOnce(error);
  await pressControl(/You ran/);

  await pressControl('Share this letter');

  expect(services.crashReporter.reportedErrors).toEqual([error]);
});

test('the empty list says when the first report arrives', async () => {
  await openReports([]);

  expect(screen.getByText(/will write to you at 9:00\sPM/)).toBeVisible();
});

test('the list asks for consent when it is missing', async () => {
  await openReports([], { ...PRO_MAX, hasAiConsent: false });

  expect(screen.getByRole('button', { name: 'Review and allow' })).toBeVisible();
});

test('the list is locked on Basic', async () => {
  await openReports([], {});

  expect(screen.getByRole('button', { name: 'See Pro Max' })).toBeVisible();
});

test('a received report stays readable on Basic', async () => {
  await openReports([buildReport()], {});

  await pressControl(/You ran/);

  expect(screen.getByText('Fill a bottle before lunch.')).toBeVisible();
});

test('older reports are requested from before the oldest one on the device', async () => {
  const { api } = await openReports(buildMonthOfReports());
  const listReports = jest.fn((_request: Request) => ({ records: {}, nextCursor: null }));
  api.setRoute('GET /reports', listReports);

  await pressControl('Show older letters');

  expect(listReports.mock.lastCall?.[0].url).toContain('before=2026-12-12');
  expect(screen.queryByText('Show older letters')).toBeNull();
});

test('the second page of older reports is requested with the cursor of the first', async () => {
  const { api } = await openReports(buildMonthOfReports());
  const report = buildReport({ date: '2026-12-11' });
  const listReports = jest.fn((_request: Request) => ({
    records: { reports: [report] },
    nextCursor: report.id,
  }));
  api.setRoute('GET /reports', listReports);

  await pressControl('Show older letters');
  await pressControl('Show older letters');

  expect(listReports.mock.lastCall?.[0].url).toContain(`cursor=${report.id}`);
});

test('a failed page offers a retry', async () => {
  const { api } = await openReports(buildMonthOfReports());
  api.setRoute('GET /reports', () => buildErrorResponse(503, 'service_unavailable'));

  await pressControl('Show older letters');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
