import { buildArtworkLayer, buildCaptionLayers, insetBox, repeatMarkup } from '../familyParts';

const GOLD = '#D9B861';
const RAY_COUNT = 13;

const drawSteppedBorder = ({ width, height }) => {
  const horizontal = width - 2 * 54;
  const vertical = height - 2 * 54;
  return `<path d="M54 26h${horizontal}v14h14v14h14v${vertical}h-14v14h-14v14h-${horizontal}v-14h-14v-14h-14v-${vertical}h14v-14h14z" fill="none" stroke="${GOLD}" stroke-width="3.5"/>`;
};

const drawSunburst = (x, y, radius) => {
  const rays = repeatMarkup(
    RAY_COUNT,
    (index) =>
      `<path d="M0 0H${(index % 2 ? -0.76 : -1) * radius}" transform="rotate(${index * 15})"/>`,
  );
  return `<g transform="translate(${x} ${y})" stroke="${GOLD}" stroke-width="2.6">${rays}</g>`;
};

export default {
  id: 'deco-gold',
  name: 'Deco Gold',
  category: 'nightlife',
  sampleTitle: 'Winter Gala',
  backgroundColor: '#0E0E11',
  accentColor: GOLD,
  photoStyle: { shape: 'rectangle', borderColor: GOLD, borderWidth: 4 },
  buildLayersAbovePhotos: (frame) => {
    const { caption, width, isStrip } = frame;
    const radius = caption.h * 0.26;
    return [
      buildArtworkLayer(
        'Gold border',
        frame,
        drawSteppedBorder(frame) + drawSunburst(width / 2, caption.y + radius, radius),
      ),
      ...buildCaptionLayers(insetBox(caption, { left: 30, top: radius + 16, bottom: 12 }), {
        title: {
          font: 'limelight',
          fontSize: isStrip ? 84 : 104,
          color: '#EBD188',
          letterSpacing: 0.04,
          isUppercase: true,
        },
        date: {
          font: 'cormorant',
          fontSize: isStrip ? 29 : 34,
          color: GOLD,
          letterSpacing: 0.2,
          isUppercase: true,
        },
      }),
    ];
  },
};
