export const MIME_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
  csv: 'text/csv',
};

export const getMimeType = (path) =>
  MIME_TYPES[path.split('.').pop()] ?? 'application/octet-stream';
