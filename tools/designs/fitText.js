import sumBy from 'lodash/sumBy';
import { getFontFamily } from './designText';
import FONT_METRICS from './fontMetrics.json';

export const LINE_HEIGHT = 1.2;

const SHRINK_FACTOR = 0.95;
// Text shrinks to this fraction of its size before a word is split across lines.
const MIN_UNSPLIT_SCALE = 0.4;
// Upper bounds, in ems, for characters that the system's fallback fonts draw.
const FALLBACK_WIDTHS = { alphabet: 0.8, ideograph: 1.05, emoji: 1.4 };
const FIRST_WIDE_CODE_POINT = 0x0900;
const EMOJI_PATTERN = /[\u2190-\u2bff\u{1f000}-\u{1faff}]/u;
// A flag, or a character with its combining marks, skin tone and joined characters.
const CLUSTER_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

const splitClusters = (text) => text.match(CLUSTER_PATTERN) ?? [];

const getClusterWidth = (cluster, widths) => {
  const codePoint = cluster.codePointAt(0);
  if (EMOJI_PATTERN.test(cluster)) {
    return FALLBACK_WIDTHS.emoji;
  }
  if (widths[codePoint]) {
    return widths[codePoint] / 100;
  }
  return codePoint < FIRST_WIDE_CODE_POINT ? FALLBACK_WIDTHS.alphabet : FALLBACK_WIDTHS.ideograph;
};

/** Returns the width of `text` in ems. */
export const measureText = (text, { font, letterSpacing = 0 }) => {
  const widths = FONT_METRICS[getFontFamily(font)];
  return sumBy(splitClusters(text), (cluster) => getClusterWidth(cluster, widths) + letterSpacing);
};

const fillLines = (pieces, separator, isFitting) => {
  const lines = pieces.slice(0, 1);
  for (const piece of pieces.slice(1)) {
    const extendedLine = lines.at(-1) + separator + piece;
    if (isFitting(extendedLine)) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(piece);
    }
  }
  return lines;
};

const wrapText = (text, isFitting, canSplitWords) =>
  text.split('\n').flatMap((paragraph) => {
    const words = paragraph.trim().split(/\s+/);
    const pieces = canSplitWords
      ? words.flatMap((word) => fillLines(splitClusters(word), '', isFitting))
      : words;
    return fillLines(pieces, ' ', isFitting);
  });

/**
 * Returns `{lines, fontSize}` that fit the box of a text `layer`. It uses stored font metrics,
 * not the platform's layout, so every device and every scale breaks the lines alike.
 */
export const fitText = (text, layer) => {
  const content = (layer.isUppercase ? text.toUpperCase() : text).normalize();
  for (let fontSize = layer.fontSize; ; fontSize *= SHRINK_FACTOR) {
    const isFitting = (line) => measureText(line, layer) * fontSize <= layer.w;
    const lines = wrapText(content, isFitting, fontSize < layer.fontSize * MIN_UNSPLIT_SCALE);
    const height = lines.length * fontSize * (layer.lineHeight ?? LINE_HEIGHT);
    if ((height <= layer.h && lines.every(isFitting)) || !(fontSize > 1)) {
      return { lines, fontSize };
    }
  }
};
