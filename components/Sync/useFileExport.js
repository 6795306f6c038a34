import { useState } from 'react';
import { getMimeType } from '../../constants/mimeTypes';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useServices } from '../../tools/contexts/ServicesContext';

/** `exportFile` opens the share sheet, which can save `file` or send it to another device. */
export const useFileExport = (file) => {
  const { fileSystem, shareSheet } = useServices();
  const [isExported, setIsExported] = useState(false);
  const [exportFile] = useAction(async () => {
    const uri = fileSystem.resolveUri(file.localPath);
    if (await shareSheet.shareFile({ uri, mimeType: getMimeType(file.localPath) })) {
      setIsExported(true);
    }
  });
  return { exportFile, isExported };
};
