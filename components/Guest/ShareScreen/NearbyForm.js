import { useState } from 'react';
import { CAPTURE_MODES } from '../../../constants/captureModes';
import { shareNearby } from '../../../tools/booth/sharing';
import { useAction } from '../../../tools/contexts/FeedbackContext';
import { useServices } from '../../../tools/contexts/ServicesContext';
import { useRecord } from '../../../tools/contexts/useLiveQuery';
import { useSyncStatus, useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import { loadGuestFile } from '../../../tools/video/guestFile';
import GuestButton from '../GuestButton';
import { useGuest } from '../GuestContext';
import PanelMessage from './PanelMessage';

const MESSAGES = {
  idle: { icon: 'radio-outline', tone: 'textSecondary', textKey: 'share.nearby.hint' },
  sent: { icon: 'checkmark-circle', tone: 'success', textKey: 'share.sent' },
  failed: { icon: 'alert-circle-outline', tone: 'warning', textKey: 'share.failed' },
  originalOnly: { icon: 'hourglass-outline', tone: 'textSecondary', textKey: 'video.originalOnly' },
  notReady: { icon: 'hourglass-outline', tone: 'textSecondary', textKey: 'video.notReady' },
};

const NearbyForm = ({ capture }) => {
  const { source, translate } = useGuest();
  const { shareSheet } = useServices();
  const workspace = useWorkspace();
  const record = useRecord('capture', capture.id).data;
  const [status, setStatus] = useState('idle');
  const { isOnline } = useSyncStatus();
  const isRenderMissing =
    record && CAPTURE_MODES[record.mode].isVideo && !(record.mediaType && isOnline);
  const isOriginalOnly = isRenderMissing && Boolean(record.localPath);
  const missingRenderMessage = isOriginalOnly ? MESSAGES.originalOnly : MESSAGES.notReady;
  const { icon, tone, textKey } =
    status === 'idle' && isRenderMissing ? missingRenderMessage : MESSAGES[status];

  const [sendFile, isSending] = useAction(
    async () => {
      const uri = isOriginalOnly
        ? workspace.files.getUri(record)
        : await loadGuestFile(workspace, record);
      setStatus(
        (await shareNearby(workspace, { shareSheet, capture, uri, source })) ? 'sent' : 'idle',
      );
    },
    () => setStatus('failed'),
  );

  return (
    <>
      <PanelMessage icon={icon} tone={tone} message={translate(textKey)} />
      <GuestButton
        icon="radio-outline"
        title={translate(isOriginalOnly ? 'video.sendOriginal' : 'share.nearby.send')}
        disabled={!record || (isRenderMissing && !isOriginalOnly)}
        isLoading={isSending}
        onPress={sendFile}
      />
    </>
  );
};

export default NearbyForm;
