import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { buildChatResponse } from '@test/chatStream';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

/** Queues two messages offline, and reconnects to a server with a newer consent version. */
async function queueMessagesBeforeNewConsentVersion() {
  const api = new InMemoryApi(buildAccount());
  const handleAcceptedChat = jest.fn(() => buildChatResponse(api));
  api.setRoute('POST /chat', () =>
    api.account.hasAiConsent ? handleAcceptedChat() : buildErrorResponse(403, 'consent_required'),
  );
  await renderApp(api);
  api.isReachable = false;
  for (const text of ['an apple', 'a pear']) {
    await fillField('Tell Haru about your day', text);
    await pressControl('Send');
  }
  api.updateAccount({ hasAiConsent: false });
  api.isReachable = true;
  await advanceTime(120_000);
  return handleAcceptedChat;
}

test('queued messages wait for the new consent', async () => {
  await queueMessagesBeforeNewConsentVersion();

  expect(screen.getAllByText(/Waiting for you to agree/)).toHaveLength(2);
});

test('agreeing sends each waiting message once', async () => {
  const handleAcceptedChat = await queueMessagesBeforeNewConsentVersion();
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Review' })[0]!));

  await pressControl('Agree and continue');
  await advanceTime(1000);

  expect(handleAcceptedChat).toHaveBeenCalledTimes(2);
});
