// Each weight is its own family, because Android cannot select a weight of a loaded font.
// After a change here, run `npm run generate:font-metrics`.
export const FONT_FILES = {
  PlusJakartaSans_400Regular: require('@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf'),
  PlusJakartaSans_600SemiBold: require('@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf'),
  PlusJakartaSans_800ExtraBold: require('@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf'),
  GreatVibes_400Regular: require('@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf'),
  CormorantGaramond_600SemiBold: require('@expo-google-fonts/cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold.ttf'),
  Limelight_400Regular: require('@expo-google-fonts/limelight/400Regular/Limelight_400Regular.ttf'),
  Fredoka_600SemiBold: require('@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf'),
  PlayfairDisplay_500Medium: require('@expo-google-fonts/playfair-display/500Medium/PlayfairDisplay_500Medium.ttf'),
  BebasNeue_400Regular: require('@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf'),
  SpaceMono_400Regular: require('@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf'),
  Monoton_400Regular: require('@expo-google-fonts/monoton/400Regular/Monoton_400Regular.ttf'),
  Pacifico_400Regular: require('@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf'),
  Cinzel_600SemiBold: require('@expo-google-fonts/cinzel/600SemiBold/Cinzel_600SemiBold.ttf'),
  AbrilFatface_400Regular: require('@expo-google-fonts/abril-fatface/400Regular/AbrilFatface_400Regular.ttf'),
  Caveat_700Bold: require('@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf'),
};

// A text layer stores the key, so a key never changes.
export const DESIGN_FONTS = {
  playfair: { label: 'Playfair', family: 'PlayfairDisplay_500Medium' },
  greatVibes: { label: 'Great Vibes', family: 'GreatVibes_400Regular' },
  bebasNeue: { label: 'Bebas Neue', family: 'BebasNeue_400Regular' },
  fredoka: { label: 'Fredoka', family: 'Fredoka_600SemiBold' },
  jakartaBold: { label: 'Jakarta Bold', family: 'PlusJakartaSans_800ExtraBold' },
  jakarta: { label: 'Jakarta', family: 'PlusJakartaSans_600SemiBold' },
  cormorant: { label: 'Cormorant', family: 'CormorantGaramond_600SemiBold' },
  cinzel: { label: 'Cinzel', family: 'Cinzel_600SemiBold' },
  limelight: { label: 'Limelight', family: 'Limelight_400Regular' },
  abrilFatface: { label: 'Abril', family: 'AbrilFatface_400Regular' },
  pacifico: { label: 'Pacifico', family: 'Pacifico_400Regular' },
  caveat: { label: 'Caveat', family: 'Caveat_700Bold' },
  spaceMono: { label: 'Space Mono', family: 'SpaceMono_400Regular' },
  monoton: { label: 'Monoton', family: 'Monoton_400Regular' },
};
