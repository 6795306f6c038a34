import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { describeError, UnreachableError } from '../../../tools/api/errors';
import { useAccount } from '../../../tools/contexts/AccountContext';
import { useAction, useFeedback } from '../../../tools/contexts/FeedbackContext';
import { useServerCalls } from '../../../tools/contexts/useServerCalls';
import { useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import { getDraftFields, saveDraft } from '../../../tools/proposals/proposalRules';
import { useUnsavedChangesGuard } from '../../Common/useUnsavedChangesGuard';

export const useProposalForm = ({ draftId, inquiryId, currency, initialFields }) => {
  const navigation = useNavigation();
  const account = useAccount();
  const workspace = useWorkspace();
  const { pushRecord, callAndPull } = useServerCalls();
  const { showToast } = useFeedback();
  const draftIdRef = useRef(draftId);
  const form = useForm({
    defaultValues: {
      ...getDraftFields(initialFields),
      paymentInstructions: account.paymentInstructions ?? '',
    },
  });
  const { defaultValues: savedValues, isDirty } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  const storeValues = async (values) => {
    const id = draftIdRef.current;
    draftIdRef.current = await saveDraft(workspace, { id, currency, savedValues, values });
    if (inquiryId && !id) {
      await workspace.store.updateRecord('inquiry', inquiryId, { status: 'proposed' });
    }
    if (values.paymentInstructions !== savedValues.paymentInstructions) {
      const paymentInstructions = values.paymentInstructions.trim() || null;
      await workspace.store.updateRecord('account', account.id, { paymentInstructions });
    }
    form.reset(values);
  };

  const pushDraft = async (values) => {
    await storeValues(values);
    return pushRecord('proposal', draftIdRef.current);
  };

  const showServerError = (error) =>
    error instanceof UnreachableError
      ? showToast('Saved as a draft. Connect to the internet to preview or send it.', 'warning')
      : showToast(describeError(error), 'danger');

  const closeBuilder = () => {
    allowLeaving();
    navigation.goBack();
  };

  const [saveAndClose] = useAction(async (values) => {
    await storeValues(values);
    closeBuilder();
    showToast('Draft saved');
  });

  const [openPreview, isOpeningPreview] = useAction(async (values) => {
    await openBrowserAsync((await pushDraft(values)).previewUrl);
  }, showServerError);

  const [sendProposal, isSending] = useAction(async (channel) => {
    const { id, clientEmail } = await pushDraft(form.getValues());
    const { pageUrl } = await callAndPull((api) => api.proposals.sendProposal(id, { channel }));
    allowLeaving();
    navigation.replace('ProposalDetail', { proposalId: id });
    if (channel === 'link') {
      await setStringAsync(pageUrl);
    }
    showToast(channel === 'link' ? 'Link copied' : `Sent to ${clientEmail}`);
  }, showServerError);

  return {
    form,
    closeBuilder,
    saveAndClose,
    openPreview,
    isOpeningPreview,
    sendProposal,
    isSending,
  };
};
