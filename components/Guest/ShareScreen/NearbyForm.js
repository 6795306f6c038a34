import { useState } from 'react';
import { shareNearby } from '../../../tools/booth/sharing';
import { useAction } from '../../../tools/contexts/FeedbackContext';
import { useServices } from '../../../tools/contexts/ServicesContext';
import { useRecord } from '../../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import GuestButton from '../GuestButton';
import { useGuest } from '../GuestContext';
import PanelMessage from './PanelMessage';

const MESSAGES = {
  idle: { icon: 'radio-outline', tone: 'textSecondary', textKey: 'share.nearby.hint' },
  sent: { icon: 'checkmark-circle', tone: 'success', textKey: 'share.sent' },
  failed: { icon: 'alert-circle-outline', tone: 'warning', textKey: 'share.failed' },
};

const NearbyForm = ({ capture }) => {
  const { source, translate } = useGuest();
  const { shareSheet } = useServices();
  const workspace = useWorkspace();
  const record = useRecord('capture', capture.id).data;
  const [status, setStatus] = useState('idle');
  const { icon, tone, textKey } = MESSAGES[status];

  const [sendFile, isSending] = useAction(
    async () => {
      const uri = await workspace.files.ensureLocalFile('capture', record);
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
        title={translate('share.nearby.send')}
        disabled={!record}
        isLoading={isSending}
        onPress={sendFile}
      />
    </>
  );
};

export default NearbyForm;
