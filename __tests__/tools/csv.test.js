import { formatCsv } from '../../tools/csv';

test.each([
  ['Zoë', '"Zoë"'],
  ['+14155550123', '"\t+14155550123"'],
  ['=1+1', '"\t=1+1"'],
  ['007', '"\t007"'],
  ['10/10', '"\t10/10"'],
  ['say "hi",\nplease', '"say ""hi"",\nplease"'],
  [5, '"5"'],
  [null, '""'],
])('the cell %j is written as %j after a byte order mark', (value, expected) => {
  expect(formatCsv([[value]], '.')).toBe(`\ufeff${expected}\r\n`);
});

test('a decimal-comma locale gets semicolons', () => {
  expect(formatCsv([['a', 'b']], ',')).toBe('\ufeff"a";"b"\r\n');
});
