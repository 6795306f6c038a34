// The server's StillSettings has the same defaults.
const DEFAULT_STILL_SETTINGS = {
  gifFrameMs: 500,
  multiAllowsRetake: true,
  groupExtraCountdownS: 5,
  glamStrength: 60,
  keyColor: null,
  keyStrength: 50,
  backgroundAssetIds: [],
  hiddenEffectIds: [],
};

const MULTI_EXTRA_SHOT_COUNT = 2;

export const MAX_BACKGROUND_COUNT = 12;

export const getStillSettings = ({ stillSettings }) => ({
  ...DEFAULT_STILL_SETTINGS,
  ...stillSettings,
});

export const getMultiShotCount = (design) => design.photoSlots + MULTI_EXTRA_SHOT_COUNT;

export const getGroupCountdownS = (event) =>
  event.countdownS + getStillSettings(event).groupExtraCountdownS;
