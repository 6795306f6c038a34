import sumBy from 'lodash/sumBy';
import { getFontFamily } from './designText';
import FONT_METRICS from './fontMetrics.json';

export const LINE_HEIGHT = 1.2;

const SHRINK_FACTOR = 0.96;
const BALANCE_STEP_COUNT = 8;
// Text shrinks to this fraction of its size before a word is split across lines.
const MIN_UNSPLIT_SCALE = 0.4;
// Upper bounds, in ems, for characters that the system's fallback fonts draw.
const FALLBACK_WIDTHS = { alphabet: 0.8, ideograph: 1.05, emoji: 1.4 };
const FIRST_WIDE_CODE_POINT = 0x0900;
const EMOJI_PATTERN = /[\u2190-\u2bff\u{1f000}-\u{1faff}]/u;
// A flag, or a character with its combining marks, skin tone and joined characters.
const CLUSTER_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;
// A space, a dash, kana, an ideograph or full-width punctuation.
const BREAK_AFTER_PATTERN =
  /^[ \-\u2013\u2014\u3001\u3002\u3040-\u30ff\u3400-\u9fff\uff01\uff0c\uff1f]/;
const NO_BREAK_BEFORE_PATTERN = /^[ !),.:;?\u3001\u3002\u300d\u30fc\uff01\uff09\uff0c\uff1f]/;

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

const measurePiece = (text, layer) => ({
  text,
  advance: measureText(text, layer),
  width: measureText(text.trimEnd(), layer),
});

const canBreakBetween = (cluster, nextCluster) =>
  !NO_BREAK_BEFORE_PATTERN.test(nextCluster) && BREAK_AFTER_PATTERN.test(cluster);

/** Splits `paragraph` wherever a line may break. Each piece keeps its trailing space. */
const splitPieces = (paragraph) =>
  splitClusters(paragraph.trim().replace(/\s+/g, ' '))
    .map((cluster, index, clusters) =>
      index > 0 && canBreakBetween(clusters[index - 1], cluster) ? `\n${cluster}` : cluster,
    )
    .join('')
    .split('\n');

const fillLines = (pieces, maxWidth) => {
  const lines = [];
  let advance = Infinity;
  for (const piece of pieces) {
    if (advance + piece.width > maxWidth) {
      lines.push('');
      advance = 0;
    }
    lines[lines.length - 1] += piece.text;
    advance += piece.advance;
  }
  return lines.map((line) => line.trimEnd());
};

/** Wraps at the smallest width that needs no more lines than `maxWidth` does. */
const balanceLines = (pieces, maxWidth) => {
  const lineCount = fillLines(pieces, maxWidth).length;
  let [lowWidth, highWidth] = [0, maxWidth];
  for (let step = 0; step < BALANCE_STEP_COUNT; step += 1) {
    const width = (lowWidth + highWidth) / 2;
    if (fillLines(pieces, width).length > lineCount) {
      lowWidth = width;
    } else {
      highWidth = width;
    }
  }
  return fillLines(pieces, highWidth);
};

/**
 * Returns `{lines, fontSize}` that fit the box of a text `layer`. It uses stored font metrics,
 * not the platform's layout, so every device and every scale breaks the lines alike.
 */
export const fitText = (text, layer) => {
  const measurePieces = (texts) => texts.map((pieceText) => measurePiece(pieceText, layer));
  const content = (layer.isUppercase ? text.toUpperCase() : text).normalize();
  const unsplitParagraphs = content.split('\n').map(splitPieces).map(measurePieces);

  for (let fontSize = layer.fontSize; ; fontSize *= SHRINK_FACTOR) {
    const maxWidth = layer.w / fontSize;
    const canSplitWords = fontSize < layer.fontSize * MIN_UNSPLIT_SCALE;
    const paragraphs = unsplitParagraphs.map((pieces) =>
      pieces.flatMap((piece) =>
        canSplitWords && piece.width > maxWidth ? measurePieces(splitClusters(piece.text)) : piece,
      ),
    );
    const lineCount = sumBy(paragraphs, (pieces) => fillLines(pieces, maxWidth).length);
    const isFitting =
      lineCount * fontSize * (layer.lineHeight ?? LINE_HEIGHT) <= layer.h &&
      paragraphs.flat().every(({ width }) => width <= maxWidth);
    if (isFitting || !(fontSize > 1)) {
      return { lines: paragraphs.flatMap((pieces) => balanceLines(pieces, maxWidth)), fontSize };
    }
  }
};
