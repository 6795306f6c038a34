import { FormProvider, useForm } from 'react-hook-form';
import { describeError } from '../../tools/api/errors';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useServerCalls } from '../../tools/contexts/useServerCalls';
import { normalizeSlug } from '../../tools/portfolio/portfolioRules';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import FormTextField from '../Common/FormTextField';
import Sheet from '../Common/Sheet';

const SLUG_RULES = {
  validate: (text) =>
    Boolean(normalizeSlug(text)) || 'Use 3 to 40 letters or numbers, with hyphens between words.',
};

const SlugSheet = ({ portfolio, onClose }) => {
  const { callAndPull } = useServerCalls();
  const form = useForm({ defaultValues: { slug: portfolio.slug } });
  const baseUrl = portfolio.pageUrl.slice(0, -portfolio.slug.length);

  const [saveSlug, isSaving] = useAction(
    async ({ slug }) => {
      await callAndPull((api) => api.portfolio.setPortfolioSlug({ slug: normalizeSlug(slug) }));
      onClose();
    },
    (error) => form.setError('slug', { message: describeError(error) }),
  );

  return (
    <Sheet title="Website address" onClose={onClose}>
      <FormProvider {...form}>
        <FormTextField
          name="slug"
          label="Address"
          hint={baseUrl + (normalizeSlug(form.watch('slug')) ?? '')}
          autoCapitalize="none"
          autoCorrect={false}
          rules={SLUG_RULES}
        />
      </FormProvider>
      {portfolio.published && <Banner message="Links to your current address will stop working." />}
      <Button title="Save address" isLoading={isSaving} onPress={form.handleSubmit(saveSlug)} />
    </Sheet>
  );
};

export default SlugSheet;
