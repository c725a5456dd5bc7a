import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter, type CrashReporter } from './crashReporter';

const DSN = 'https://key@sentry.test/1';
const PRIVATE_TEXT = 'I weigh 65.4 kg and my period started';

const mockSendEnvelope = jest.fn(async (_envelope: unknown) => ({}));

// The real SDK builds the events, and sends them to `mockSendEnvelope`.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  // In a debug build this integration posts each stack to Metro.
  const integrations = (defaults: { name: string }[]) =>
    defaults.filter(({ name }) => name !== 'DebugSymbolicator');
  return {
    ...sdk,
    init: jest.fn((options) =>
      sdk.init({
        ...options,
        enableNative: false,
        patchGlobalPromise: false,
        integrations,
        transport,
      }),
    ),
  };
});

beforeEach(() => jest.clearAllMocks());

async function captureEvent(reporter: CrashReporter, error: unknown): Promise<Sentry.ErrorEvent> {
  reporter.reportError(error);
  await jest.advanceTimersByTimeAsync(1000);
  const envelope = mockSendEnvelope.mock.lastCall?.[0] as [unknown, [[unknown, Sentry.ErrorEvent]]];
  const [, [[, event]]] = envelope;
  return event;
}

test.each([undefined, ''])('the SDK is not initialized when the DSN is %j', (dsn) => {
  createSentryCrashReporter(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('an event identifies the user by id only', async () => {
  const reporter = createSentryCrashReporter(DSN);
  reporter.setUserId('user-1');

  const event = await captureEvent(reporter, new Error());

  expect(event.user).toEqual({ id: 'user-1' });
});

test("an event keeps the error's type and stack", async () => {
  const event = await captureEvent(createSentryCrashReporter(DSN), new RangeError());

  expect(event.exception?.values).toMatchObject([
    {
      type: 'RangeError',
      stacktrace: {
        frames: expect.arrayContaining([expect.objectContaining({ lineno: expect.any(Number) })]),
      },
    },
  ]);
});

test.each([
  ['message', new Error(PRIVATE_TEXT)],
  ['multi-line message', new Error(`Invalid text:\nat ${PRIVATE_TEXT}\n${PRIVATE_TEXT} 1/2`)],
  ['cause', new Error('Saving failed.', { cause: new Error(PRIVATE_TEXT) })],
  ['thrown record', { text: PRIVATE_TEXT }],
])('health data in a %s is not sent', async (_location, error) => {
  const event = await captureEvent(createSentryCrashReporter(DSN), error);

  expect(JSON.stringify(event)).not.toContain(PRIVATE_TEXT);
});

test("health data in the SDK's scope is not sent", async () => {
  const reporter = createSentryCrashReporter(DSN);
  Sentry.addBreadcrumb({ message: PRIVATE_TEXT });
  Sentry.setExtra('draft', PRIVATE_TEXT);
  Sentry.setContext('entry', { note: PRIVATE_TEXT });

  const event = await captureEvent(reporter, new Error());

  expect(JSON.stringify(event)).not.toContain(PRIVATE_TEXT);
});
