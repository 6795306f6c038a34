export const CAPTURE_MODES = {
  photo: { label: 'Photo', icon: 'camera' },
  gif: { label: 'GIF', icon: 'images' },
  multi: { label: 'Best of', icon: 'grid' },
  group: { label: 'Group', icon: 'people' },
  glam: { label: 'Glam', icon: 'sparkles' },
  greenscreen: { label: 'Green screen', icon: 'earth' },
  ar: { label: 'Filters', icon: 'color-wand' },
  mask: { label: 'Masks', icon: 'glasses' },
  boomerang: { label: 'Boomerang', icon: 'infinite', isVideo: true },
  slowmo: { label: 'Slow motion', icon: 'speedometer', isVideo: true },
  video: { label: 'Video', icon: 'videocam', isVideo: true },
  v360: { label: '360', icon: 'sync', isVideo: true },
};
