import { DESIGN_FONTS } from './fonts';

// Each theme's swatch repeats the colours of its stylesheet on the server.
export const PORTFOLIO_THEMES = {
  editorial: {
    label: 'Editorial',
    background: '#FBF7F1',
    text: '#2B211B',
    accent: '#9A4A2B',
    fontFamily: DESIGN_FONTS.playfair.family,
    pictureStyle: { width: '50%', borderTopLeftRadius: 99, borderTopRightRadius: 99 },
  },
  midnight: {
    label: 'Midnight',
    background: '#0C0C11',
    text: '#F6F1E6',
    accent: '#D9B861',
    fontFamily: DESIGN_FONTS.playfair.family,
    pictureStyle: { borderWidth: 1, borderColor: '#D9B861' },
  },
  confetti: {
    label: 'Confetti',
    background: '#FFEEF3',
    text: '#24124D',
    accent: '#C81E62',
    fontFamily: DESIGN_FONTS.jakartaBold.family,
    pictureStyle: { borderRadius: 8, transform: [{ rotate: '-4deg' }] },
  },
};

export const PORTFOLIO_LIMITS = {
  headlineLength: 120,
  aboutLength: 4000,
  serviceCount: 12,
  serviceDescriptionLength: 300,
  featuredCount: 24,
};

export const INQUIRY_STATUSES = {
  new: { label: 'New', tone: 'link' },
  proposed: { label: 'Proposal made', tone: 'success' },
  dismissed: { label: 'Dismissed', tone: 'textMuted' },
};
