import { parse } from 'papaparse';
import { spreadsheetText } from './spreadsheetText';

const lineOf = (cells, decimalMark = '.') => spreadsheetText([cells], decimalMark).slice(1);

test.each([
  ['a;=1+1', '.'],
  ['a\t=1+1', '.'],
  ['a,=1+1', ','],
  ['a\t=1+1', ','],
])('%j is quoted, so that no separator starts a formula (decimal mark %j)', (note, decimalMark) => {
  expect(lineOf([note], decimalMark)).toBe(`"${note}"`);
  for (const delimiter of [',', ';', '\t'])
    expect(parse(lineOf([note], decimalMark), { delimiter }).data).toEqual([[note]]);
});

test('a NUL does not hide a formula', () =>
  expect(lineOf(['\0=1+1', '\0\0@A1', 'a;\0=1+1'])).toBe(`"'=1+1","'@A1","a;=1+1"`));

test('ordinary text and numbers gain nothing', () => {
  const cells = ['Peña', 'U-14 A+B = fun', 'a@league.example', '', { digits: '1250.50' }];
  expect(lineOf(cells)).toBe('Peña,U-14 A+B = fun,a@league.example,,1250.50');
  expect(lineOf(cells, ',')).toBe('Peña;U-14 A+B = fun;a@league.example;;1250,50');
});
