import { DESIGN_FONTS } from '../../../constants/fonts';
import { fitText, measureText } from '../../../tools/designs/fitText';

// Every Space Mono character measures 0.62 em, so 16 of them fit on a line at this size.
const LAYER = { font: 'spaceMono', fontSize: 100, w: 1000, h: 400 };
const STRIP_LAYER = { fontSize: 96, w: 470, h: 170 };

const NAMES = {
  '80-character':
    'The Wedding of Alexandria Montgomery and Christopher Featherstonehaugh in Sintra',
  unbroken: 'W'.repeat(80),
  accented: 'Zoë Ångström & François Nguyễn-Dvořák à São Paulo',
  Cyrillic: 'Свадьба Александры и Константина в Санкт-Петербурге',
  Japanese: '山田太郎と佐藤花子の結婚披露宴へようこそ'.repeat(4),
  Arabic: 'حفل زفاف محمد وفاطمة في مدينة الإسكندرية',
  Devanagari: 'प्रिया और अर्जुन का शुभ विवाह समारोह',
  emoji: '🎉'.repeat(40),
};

const removeSpaces = (text) => text.replace(/\s/g, '');

describe.each(Object.entries(NAMES))('a name that is %s', (_, name) => {
  const results = Object.keys(DESIGN_FONTS).map((font) => ({
    font,
    ...fitText(name, { ...STRIP_LAYER, font }),
  }));

  test('fits a strip in every font', () => {
    const overflows = results.filter(
      ({ font, lines, fontSize }) =>
        lines.length * fontSize * 1.2 > 170 ||
        lines.some((line) => measureText(line, { font }) * fontSize > 470.01),
    );

    expect(overflows).toEqual([]);
  });

  test('keeps every character', () => {
    const texts = new Set(results.map(({ lines }) => removeSpaces(lines.join(''))));

    expect([...texts]).toEqual([removeSpaces(name)]);
  });

  test('stays above 5 points', () => {
    expect(results.filter(({ fontSize }) => fontSize < 21)).toEqual([]);
  });
});

test('a short name keeps the font size', () => {
  expect(fitText('Ava & Noah', LAYER)).toEqual({ lines: ['Ava & Noah'], fontSize: 100 });
});

test('wrapped lines have similar lengths', () => {
  expect(fitText('Our Big Fun Day Out', LAYER).lines).toEqual(['Our Big Fun', 'Day Out']);
});

test('a typed line break is kept', () => {
  expect(fitText('Ava\n\nNoah', LAYER).lines).toEqual(['Ava', '', 'Noah']);
});

test('a long word shrinks and stays whole', () => {
  expect(fitText('Donaudampfschifffahrtsfest', LAYER).lines).toEqual([
    'Donaudampfschifffahrtsfest',
  ]);
});

test('a double name breaks after its hyphen', () => {
  expect(fitText('Montgomery-Hamilton', LAYER).lines).toEqual(['Montgomery-', 'Hamilton']);
});

test('ideographs wrap without spaces at the full size', () => {
  expect(fitText('山田太郎佐藤花子結婚披露', LAYER)).toEqual({
    lines: ['山田太郎佐藤', '花子結婚披露'],
    fontSize: 100,
  });
});

test('a line does not start with a full-width comma', () => {
  expect(fitText('山田太郎佐藤、花子結婚式', LAYER).lines[1]).not.toMatch(/^、/);
});

test.each(['👨‍👩‍👧‍👦', '🇵🇹', '👍🏽'])('the emoji %s is never split across lines', (emoji) => {
  const { lines } = fitText(emoji.repeat(30), LAYER);

  expect(lines).toEqual([emoji.repeat(15), emoji.repeat(15)]);
});

test('a decomposed accent is joined to its letter', () => {
  expect(fitText('Jose\u0301', LAYER).lines).toEqual(['Jos\u00e9']);
});

test('an uppercase layer is measured after the change of case', () => {
  expect(fitText('Große Grüße süß', { ...LAYER, isUppercase: true }).lines).toEqual([
    'GROSSE',
    'GRÜSSE SÜSS',
  ]);
});

test('empty text is one empty line', () => {
  expect(fitText('', LAYER)).toEqual({ lines: [''], fontSize: 100 });
});

test('a box that is too small for any size still gives a result', () => {
  expect(fitText('Ava', { ...LAYER, w: 0, h: 0 }).lines).toEqual(['A', 'v', 'a']);
});
