import { deriveReplyId } from './exchange';

test("a reply's id is the one that the server derives", () => {
  expect(deriveReplyId('11111111-1111-4111-8111-111111111111')).toBe(
    '86c7b778-d603-5044-b446-22d7199d7c88',
  );
});
