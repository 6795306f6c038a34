import alea from 'seedrandom/lib/alea';
import { buildArtworkLayer, buildCaptionLayers, insetBox, repeatMarkup } from '../familyParts';

const PALETTE = ['#FF5C8A', '#FFC145', '#2EC4B6', '#7559F2', '#3FA7FF'];
const PIECES = ['M-12 0h24', 'M-20 0q10-18 20 0t20 0', 'M0-4a4 4 0 1 0 .1 0'];
const CELL_SIZE = 75;
const MAX_CARD_WIDTH = 1000;

const drawConfetti = ({ width, height }) => {
  const getRandom = alea('confetti');
  const columnCount = Math.ceil(width / CELL_SIZE);
  const pieces = repeatMarkup(columnCount * Math.ceil(height / CELL_SIZE), (index) => {
    const x = Math.round(((index % columnCount) + 0.15 + getRandom() * 0.7) * CELL_SIZE);
    const y = Math.round((Math.floor(index / columnCount) + 0.15 + getRandom() * 0.7) * CELL_SIZE);
    const [path, color] = [PIECES, PALETTE].map(
      (items) => items[Math.floor(getRandom() * items.length)],
    );
    return `<path d="${path}" stroke="${color}" transform="translate(${x} ${y}) rotate(${Math.round(getRandom() * 180)})"/>`;
  });
  return `<g fill="none" stroke-width="9" stroke-linecap="round">${pieces}</g>`;
};

export default {
  id: 'confetti-pop',
  name: 'Confetti Pop',
  category: 'birthday',
  sampleTitle: 'Mia is 30',
  backgroundColor: '#FFF0F4',
  accentColor: '#D6286B',
  photoStyle: { shape: 'rounded', cornerRadius: 40 },
  buildLayersBelowPhotos: (frame) => [buildArtworkLayer('Confetti', frame, drawConfetti(frame))],
  buildLayersAbovePhotos: (frame) => {
    const card = insetBox(frame.caption, {
      left: Math.max(0, (frame.caption.w - MAX_CARD_WIDTH) / 2),
    });
    return [
      buildArtworkLayer(
        'Card',
        frame,
        `<rect x="${card.x}" y="${card.y}" width="${card.w}" height="${card.h}" rx="44" fill="#FFFFFF"/>`,
      ),
      ...buildCaptionLayers(
        insetBox(card, { left: 32, top: card.h * 0.1, bottom: card.h * 0.13 }),
        {
          title: { font: 'fredoka', fontSize: frame.isStrip ? 96 : 128, color: '#E5306F' },
          date: { font: 'fredoka', fontSize: 38, color: '#5B3FE0' },
        },
      ),
    ];
  },
};
