// Writes the advance width, in hundredths of an em, of each design font's Latin characters.
import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { openSync } from 'fontkit';

const CODE_POINT_COUNT = 0x180;

const measureFont = (path) => {
  const font = openSync(`node_modules/${path}`);
  return Array.from({ length: CODE_POINT_COUNT }, (_, codePoint) =>
    font.hasGlyphForCodePoint(codePoint)
      ? Math.ceil((font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm) * 100)
      : 0,
  );
};

const fontPaths = readFileSync('constants/fonts.js', 'utf8').match(/@expo-google-fonts\/\S+\.ttf/g);
const entries = fontPaths.map((path) => `"${basename(path, '.ttf')}": [${measureFont(path)}]`);
writeFileSync('tools/designs/fontMetrics.json', `{\n${entries.join(',\n')}\n}\n`);
