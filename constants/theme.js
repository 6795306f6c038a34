export const colors = {
  background: '#010914',
  tabBar: '#010E1E',
  surface: '#0A1424',
  surfaceRaised: '#111D2E',
  border: '#1A2D45',
  borderStrong: '#33557F',
  accent: '#2F8CFF',
  buttonFill: '#1A6FE0',
  text: '#FFFFFF',
  textSecondary: '#C5D0DC',
  textMuted: '#9FB1C7',
  link: '#7FB6FF',
  success: '#3DDC97',
  warning: '#F5A623',
  danger: '#FF6B6B',
  guide: '#FF4FD8',
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#010914C4',
  transparent: '#01091400',
};

// The public pages' ground and text, as in the server's base.css.
export const pageColors = { background: '#FAF8F4', text: '#15181F' };

/** `color` is #RRGGBB and `opacity` is from 0 to 1. */
export const applyOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  semiBold: 'PlusJakartaSans_600SemiBold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 48, lineHeight: 60, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  subtitle: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  guestBody: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 25 },
  guestLabel: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 27 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { card: 16, control: 12, pill: 999 };

export const sizes = { target: 48, guestTarget: 64, formWidth: 640, contentWidth: 1120 };

export const shadows = { print: '0 8px 24px #00000066' };
