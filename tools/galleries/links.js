// The server makes an event's tokens, so each link is undefined until the event has synced.

export const getGalleryUrl = (publicBaseUrl, { galleryToken }) =>
  galleryToken && `${publicBaseUrl}/g/${galleryToken}`;

export const getVirtualBoothUrl = (publicBaseUrl, { virtualSlug }) =>
  virtualSlug && `${publicBaseUrl}/v/${virtualSlug}`;

export const isVirtualBoothOpen = ({ virtualEnabled, status }) =>
  virtualEnabled && (status === 'scheduled' || status === 'live');
