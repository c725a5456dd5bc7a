import Papa from 'papaparse';

import { buildCsv } from './csv';

function roundTripCell(value: unknown): string | undefined {
  const csv = buildCsv([{ value, next: 'end' }]);
  return Papa.parse<{ value: string }>(csv, { header: true, delimiter: ',' }).data[0]?.value;
}

test('commas, quotes and newlines stay inside one cell', () => {
  const text = '김치찌개, "large"\nご飯';

  expect(roundTripCell(text)).toBe(text);
});

test.each(['=1+1', '+82 10', '-2 kg', '@home', '\t1', ' =1', '＝1', '=1+1\nsecond line'])(
  'the formula-like text %j is prefixed with an apostrophe',
  (text) => {
    expect(roundTripCell(text)).toBe(`'${text}`);
  },
);

test('a negative number stays a number', () => {
  expect(roundTripCell(-1.5)).toBe('-1.5');
});

test('a nested value is written as JSON', () => {
  expect(roundTripCell([{ name: 'Egg' }])).toBe('[{"name":"Egg"}]');
});

test('null is an empty cell', () => {
  expect(roundTripCell(null)).toBe('');
});

test('the file starts with a byte order mark', () => {
  expect(buildCsv([{ name: '김치' }])).toBe('\uFEFFname\r\n김치');
});
