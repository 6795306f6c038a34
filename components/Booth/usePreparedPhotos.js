import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useServices } from '../../tools/contexts/ServicesContext';

/**
 * Returns a Map from a shot's URI to the promise of its mode's `preparePhoto`. The temporary
 * files are deleted when `draftId` changes.
 */
export const usePreparedPhotos = (draftId) => {
  const { fileSystem } = useServices();
  const [preparedPhotos] = useState(() => new Map());

  useEffect(() => {
    preparedPhotos.forEach((photoPromise) => photoPromise.then(fileSystem.deleteFile).catch(noop));
    preparedPhotos.clear();
  }, [draftId, fileSystem, preparedPhotos]);

  return preparedPhotos;
};
