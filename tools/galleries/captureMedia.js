import { CAPTURE_MODES } from '../../constants/captureModes';

export const isClip = (capture) => Boolean(CAPTURE_MODES[capture.mode].isVideo);

/** Returns the one of the event's designs that frames the shared result of `modeId`. */
export const getModeDesign = (modeId, { design, singlePhotoDesign }) =>
  CAPTURE_MODES[modeId]?.isVideo || ['gif', 'group'].includes(modeId) ? singlePhotoDesign : design;

/** Another device's capture has no media until its file is uploaded and, for a clip, rendered. */
export const hasMedia = (capture) => Boolean(capture.localPath || capture.mediaType);

/** A clip's local file is its unedited recording, so the server's render is preferred. */
export const getClipSource = (files, capture, isOnline) =>
  capture.mediaType && (isOnline || !capture.localPath)
    ? {
        // The player's cache is keyed by URI, and a new render keeps the same `remoteUrl`.
        uri: `${capture.remoteUrl}?renderedAt=${Date.parse(capture.renderedAt)}`,
        useCaching: true,
      }
    : { uri: files.getUri(capture) };
