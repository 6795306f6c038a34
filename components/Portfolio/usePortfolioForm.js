import { openBrowserAsync } from 'expo-web-browser';
import { useForm } from 'react-hook-form';
import { updateChangedFields } from '../../tools/changedFields';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useServerCalls } from '../../tools/contexts/useServerCalls';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { getPortfolioFields } from '../../tools/portfolio/portfolioRules';
import { useUnsavedChangesGuard } from '../Common/useUnsavedChangesGuard';

export const usePortfolioForm = (portfolio) => {
  const { country } = useAccount();
  const { store } = useWorkspace();
  const { pushRecord, callAndPull } = useServerCalls();
  const { showToast } = useFeedback();
  const storedFields = getPortfolioFields(portfolio, country);
  const form = useForm({
    defaultValues: storedFields,
    values: storedFields,
    resetOptions: { keepDirtyValues: true },
  });
  const { defaultValues: savedValues, isDirty } = form.formState;
  useUnsavedChangesGuard(isDirty);

  const storeValues = async (values) => {
    const fields = getPortfolioFields(values, country);
    await updateChangedFields(store, 'portfolio', portfolio.id, {
      savedFields: savedValues,
      fields,
    });
    form.reset(fields, { keepDirtyValues: false });
  };

  const pushValues = async (values) => {
    await storeValues(values);
    return pushRecord('portfolio', portfolio.id);
  };

  const [saveChanges] = useAction(async (values) => {
    await storeValues(values);
    showToast('Changes saved');
  });

  const [openPreview, isOpeningPreview] = useAction(async (values) => {
    await openBrowserAsync((await pushValues(values)).previewUrl);
  });

  const [publishSite, isPublishing] = useAction(async (values) => {
    await pushValues(values);
    await callAndPull((api) => api.portfolio.setPortfolioPublication({ published: true }));
    showToast('Your website is live');
  });

  return { form, saveChanges, openPreview, isOpeningPreview, publishSite, isPublishing };
};
