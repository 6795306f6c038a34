import { CAPTURE_MODES } from '../../constants/captureModes';
import { getRecord, listRecords } from '../database/records';

/** Returns the URI to print for a booth result, or null. A GIF or a clip has a separate print. */
export const getResultPrintUri = ({ printUri, uri, extension }) =>
  printUri ?? (extension === 'jpg' ? uri : null);

/** Resolves to `{entity, record}` of the file to print for a saved capture, or to null. */
export const findPrintImage = async (database, captureId) => {
  const capture = await getRecord(database, 'capture', captureId);
  if (!capture) {
    return null;
  }
  const [asset] = await listRecords(database, 'asset', { where: { captureId, kind: 'print' } });
  if (asset) {
    return { entity: 'asset', record: asset };
  }
  return CAPTURE_MODES[capture.mode].isVideo ? null : { entity: 'capture', record: capture };
};
