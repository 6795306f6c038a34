import { buildArtworkLayer, buildCaptionLayers, insetBox, repeatMarkup } from '../familyParts';

const GREENS = ['#7F9778', '#A3B59B', '#91A68A', '#B7C4AF'];
const BLUSHES = ['#D3B394', '#E0C8AE'];
const LEAF_COUNT = 9;

// A curved stem that is 300 units long and grows upwards from the origin.
const drawSprig = (transform, palette) => {
  const leaves = repeatMarkup(LEAF_COUNT, (index) => {
    const progress = (index + 2) / (LEAF_COUNT + 1);
    const side = index === LEAF_COUNT - 1 ? 0 : (index % 2) * 2 - 1;
    return `<path d="M0 0C-24-18-21-56 0-76 21-56 24-18 0 0" fill="${palette[index % palette.length]}" opacity=".92" transform="translate(${(-34 * progress ** 2).toFixed(1)} ${-300 * progress}) rotate(${side * 52 - 12 * progress}) scale(${(1.12 - progress * 0.42).toFixed(2)})"/>`;
  });
  return `<g transform="${transform}"><path d="M0 0Q0-150-34-300" fill="none" stroke="${palette[0]}" stroke-width="3.5"/>${leaves}</g>`;
};

const drawGreenery = ({ width, height, caption, isStrip }) => {
  const scale = isStrip ? caption.h / 400 : 1.35;
  const drawSide = (lowPalette) =>
    drawSprig(
      `translate(${isStrip ? 4 : 30} ${height - 10}) rotate(${isStrip ? 13 : 20}) scale(${scale})`,
      GREENS,
    ) +
    drawSprig(
      `translate(20 ${height + 14}) rotate(${isStrip ? 76 : 70}) scale(${scale * (isStrip ? 0.5 : 0.62)})`,
      lowPalette,
    );
  return `${drawSide(GREENS.slice(1))}<g transform="translate(${width} 0) scale(-1 1)">${drawSide(BLUSHES)}</g>`;
};

export default {
  id: 'eucalyptus',
  name: 'Eucalyptus',
  category: 'wedding',
  sampleTitle: 'Ava & Noah',
  backgroundColor: '#FAF6EC',
  accentColor: '#55704F',
  photoStyle: { shape: 'rectangle' },
  buildLayersAbovePhotos: (frame) => [
    buildArtworkLayer('Greenery', frame, drawGreenery(frame)),
    ...buildCaptionLayers(
      insetBox(frame.caption, {
        left: frame.isStrip ? 66 : 180,
        top: frame.caption.h * 0.04,
        bottom: frame.caption.h * (frame.isStrip ? 0.18 : 0.06),
      }),
      {
        title: { font: 'greatVibes', fontSize: frame.isStrip ? 112 : 150, color: '#3F5540' },
        date: {
          font: 'cormorant',
          fontSize: frame.isStrip ? 30 : 38,
          color: '#55604F',
          letterSpacing: 0.14,
          isUppercase: true,
        },
      },
    ),
  ],
};
