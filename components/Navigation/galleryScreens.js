export const GALLERY_SCREENS = {};
