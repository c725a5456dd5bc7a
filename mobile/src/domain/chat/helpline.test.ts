import { parseHelpline } from './helpline';

test.each([
  ['Samaritans: 116 123', 'tel:116123'],
  ['Línea 024: 024', 'tel:024'],
  ['よりそいホットライン: 0120-279-338', 'tel:0120279338'],
  ['findahelpline.com', 'https://findahelpline.com'],
])('the helpline "%s" has the URL %s', (paragraph, expectedUrl) => {
  expect(parseHelpline(`Talk to someone:\n\n${paragraph}\n\nStay safe.`).url).toBe(expectedUrl);
});
