import { fireEvent, screen } from '@testing-library/react-native';

import { deriveReplyId } from '@/domain/chat/exchange';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage } from '@test/builders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

async function renderExchange() {
  const api = new InMemoryApi(buildAccount());
  const request = api.storeRecord('messages', buildMessage({ role: 'user', text: 'A secret' }));
  api.storeRecord('messages', buildMessage({ id: deriveReplyId(request.id), text: 'A reply' }));
  return renderApp(api);
}

async function deleteMessage(text: string, answer = 'Delete') {
  fireEvent(screen.getByText(text), 'longPress');
  await advanceTime(400);
  await pressControl(/What it logged stays/);
  await pressControl(answer);
}

test.each(['A secret', 'A reply'])('deleting "%s" deletes the whole exchange', async (text) => {
  const { api } = await renderExchange();

  await deleteMessage(text);

  expect(api.listRecords('messages')).toEqual([]);
});

test('a message is deleted while offline', async () => {
  const { api } = await renderExchange();
  api.isReachable = false;

  await deleteMessage('A secret');

  expect(screen.getByText("How's your day going?")).toBeOnTheScreen();
});

test('Cancel keeps the message', async () => {
  const { api } = await renderExchange();

  await deleteMessage('A secret', 'Cancel');

  expect(api.listRecords('messages')).toHaveLength(2);
});
