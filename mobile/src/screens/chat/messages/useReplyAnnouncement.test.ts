import { AccessibilityInfo } from 'react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { resumeFromBackground } from '@test/appState';
import { buildAccount, buildMessage } from '@test/builders';
import { renderApp } from '@test/renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

test('a new reply is announced, and a stored one is not', async () => {
  const api = new InMemoryApi(buildAccount());
  const storedReply = buildMessage({ text: 'Stored reply', createdAt: '2027-01-10T08:00:00Z' });
  api.storeRecord('messages', storedReply);
  await renderApp(api);

  api.storeRecord('messages', buildMessage({ text: 'New reply' }));
  await resumeFromBackground();

  expect(announce.mock.calls).toEqual([['New reply']]);
});
