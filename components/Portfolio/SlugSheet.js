import { useWatch } from 'react-hook-form';
import { useServerCalls } from '../../tools/contexts/useServerCalls';
import { normalizeSlug } from '../../tools/portfolio/portfolioRules';
import Banner from '../Common/Banner';
import FormSheet from '../Common/FormSheet';
import FormTextField from '../Common/FormTextField';

const SLUG_RULES = {
  validate: (text) =>
    Boolean(normalizeSlug(text)) || 'Use 3 to 40 letters or numbers, with hyphens between words.',
};

const SlugField = ({ baseUrl }) => {
  const slug = normalizeSlug(useWatch({ name: 'slug' }));
  return (
    <FormTextField
      name="slug"
      label="Address"
      hint={baseUrl + (slug ?? '')}
      autoCapitalize="none"
      autoCorrect={false}
      rules={SLUG_RULES}
    />
  );
};

const SlugSheet = ({ portfolio, onClose }) => {
  const { callAndPull } = useServerCalls();
  const saveSlug = ({ slug }) =>
    callAndPull((api) => api.portfolio.setPortfolioSlug({ slug: normalizeSlug(slug) }));

  return (
    <FormSheet
      title="Website address"
      submitTitle="Save address"
      defaultValues={{ slug: portfolio.slug }}
      onSubmit={saveSlug}
      onClose={onClose}
    >
      {portfolio.published && <Banner message="Links to your current address will stop working." />}
      <SlugField baseUrl={portfolio.pageUrl.slice(0, -portfolio.slug.length)} />
    </FormSheet>
  );
};

export default SlugSheet;
