// The server's renderer reads the same files, so the review matches the finished video.
import modes from '../server/boothlight/videos/catalog/modes.json';
import soundtracks from '../server/boothlight/videos/catalog/soundtracks.json';
import templates from '../server/boothlight/videos/catalog/templates.json';

const SOUNDTRACK_SOURCES = {
  'builtin:afterglow': require('../server/boothlight/videos/catalog/soundtracks/afterglow.m4a'),
  'builtin:block-party': require('../server/boothlight/videos/catalog/soundtracks/block-party.m4a'),
  'builtin:champagne-swing': require('../server/boothlight/videos/catalog/soundtracks/champagne-swing.m4a'),
  'builtin:golden-hour': require('../server/boothlight/videos/catalog/soundtracks/golden-hour.m4a'),
  'builtin:havana-nights': require('../server/boothlight/videos/catalog/soundtracks/havana-nights.m4a'),
  'builtin:mirror-ball': require('../server/boothlight/videos/catalog/soundtracks/mirror-ball.m4a'),
  'builtin:neon-drive': require('../server/boothlight/videos/catalog/soundtracks/neon-drive.m4a'),
  'builtin:uptown-strut': require('../server/boothlight/videos/catalog/soundtracks/uptown-strut.m4a'),
};

export const CLIP_MODES = modes;

export const BUILT_IN_TEMPLATES = Object.entries(templates).map(([id, template]) => ({
  ...template,
  id,
  isBuiltIn: true,
  overlayDesignId: null,
}));

export const BUILT_IN_SOUNDTRACKS = Object.entries(soundtracks).map(([id, soundtrack]) => ({
  ...soundtrack,
  id,
  isBuiltIn: true,
  source: SOUNDTRACK_SOURCES[id],
}));

// Fields that start with `spin` are for 360.
export const DEFAULT_VIDEO_SETTINGS = {
  videoDurationS: 10,
  slowmoDurationS: 4,
  slowmoSoundtrackId: 'builtin:golden-hour',
  boomerangSoundtrackId: null,
  stabilizedModes: [],
  spinDurationS: 10,
  spinTrigger: 'delay',
  spinDelayS: 5,
  spinTemplateId: 'builtin:classic-spin',
  isSpinCaptureOnly: false,
};
