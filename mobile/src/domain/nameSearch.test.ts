import { searchByName } from './nameSearch';

const NAMES = ['Crunches', 'Trail running', 'Running', 'Deadlift', 'Push-up', '레그프레스'];
const ROWS = NAMES.map((name) => ({ names: { en: name }, aliases: [] }));

function searchNames(query: string) {
  return searchByName(ROWS, query).map(({ names }) => names.en);
}

test('a short Latin word matches only the start of a word', () => {
  expect(searchNames('run')).toEqual(['Running', 'Trail running']);
});

test('a hyphen starts a word', () => {
  expect(searchNames('up')).toEqual(['Push-up']);
});

test('a longer word matches inside a compound', () => {
  expect(searchNames('lift')).toEqual(['Deadlift']);
});

test('a Korean word matches inside a name without spaces', () => {
  expect(searchNames('프레스')).toEqual(['레그프레스']);
});
