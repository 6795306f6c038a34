import { createContext, useContext, useMemo } from 'react';
import tinycolor from 'tinycolor2';
import { applyOpacity, colors } from '../../constants/theme';
import { getTranslator } from '../../tools/translations';

const GuestContext = createContext(null);
const MIN_TEXT_CONTRAST = 7;

const lightenUntilReadable = (color) =>
  tinycolor.readability(color, colors.surface) >= MIN_TEXT_CONTRAST
    ? color
    : lightenUntilReadable(tinycolor(color).lighten(5).toHexString());

const buildTheme = (accentColor) => {
  const textColor = lightenUntilReadable(accentColor);
  // A near-black accent would make the primary button disappear into the background.
  const fillColor =
    tinycolor.readability(accentColor, colors.background) >= 3 ? accentColor : textColor;
  return {
    fillColor,
    textColor,
    primary: {
      backgroundColor: fillColor,
      color: tinycolor.isReadable(fillColor, colors.white) ? colors.white : colors.black,
    },
    secondary: {
      backgroundColor: colors.surface,
      borderColor: applyOpacity(textColor, 0.4),
      color: textColor,
    },
  };
};

/** `source` is "booth" or "station". With `isTestMode`, guest components record nothing. */
export const GuestProvider = ({
  event,
  design,
  singlePhotoDesign,
  source,
  isTestMode = false,
  children,
}) => {
  const value = useMemo(
    () => ({
      event,
      design,
      singlePhotoDesign,
      source,
      isTestMode,
      theme: buildTheme(design.accentColor),
      translate: getTranslator(event.language),
    }),
    [event, design, singlePhotoDesign, source, isTestMode],
  );
  return <GuestContext value={value}>{children}</GuestContext>;
};

export const useGuest = () => useContext(GuestContext);
