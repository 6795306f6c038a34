import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { normalizeEmail } from '../../tools/addresses';
import { describeError } from '../../tools/api/errors';
import { queueShare } from '../../tools/booth/sharing';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useServices } from '../../tools/contexts/ServicesContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatCount } from '../../tools/formatting';
import { hasMedia, isClip } from '../../tools/galleries/captureMedia';
import { loadGuestFile } from '../../tools/video/guestFile';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import EmailField from '../Common/EmailField';
import Sheet from '../Common/Sheet';

const hasGuestFile = (capture) => (isClip(capture) ? capture.mediaType : hasMedia(capture));

const ShareCapturesSheet = ({ captures, onShared, onClose }) => {
  const workspace = useWorkspace();
  const { shareSheet } = useServices();
  const form = useForm({ defaultValues: { email: '' } });
  const [error, setError] = useState(null);

  const finishSharing = (message) => {
    onClose();
    onShared(message);
  };

  const [emailCaptures, isEmailing] = useAction(async ({ email }) => {
    const fields = { channel: 'email', recipient: normalizeEmail(email), consentText: null };
    for (const capture of captures) {
      await queueShare(workspace, { ...fields, capture, source: 'booth' });
    }
    finishSharing(`${formatCount(captures.length, 'email')} queued`);
  }, setError);

  const [shareFiles, isSharingFiles] = useAction(async () => {
    const uris = await Promise.all(captures.map((capture) => loadGuestFile(workspace, capture)));
    if (await shareSheet.shareFiles(uris)) {
      finishSharing('Shared');
    }
  }, setError);

  return (
    <Sheet title={`Share ${formatCount(captures.length, 'capture')}`} onClose={onClose}>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <FormProvider {...form}>
        <EmailField hint="Each capture goes in its own email. No contact is saved." />
      </FormProvider>
      <Button
        icon="mail-outline"
        title="Send by email"
        isLoading={isEmailing}
        onPress={form.handleSubmit(emailCaptures)}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        title="Save or send with another app"
        disabled={!captures.every(hasGuestFile)}
        isLoading={isSharingFiles}
        onPress={shareFiles}
      />
    </Sheet>
  );
};

export default ShareCapturesSheet;
