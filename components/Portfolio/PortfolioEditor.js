import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import Button from '../Common/Button';
import ButtonPair from '../Common/ButtonPair';
import Columns from '../Common/Columns';
import OfflineBanner from '../Common/OfflineBanner';
import Screen from '../Common/Screen';
import ContactFields from './ContactFields';
import FeaturedMediaField from './FeaturedMediaField';
import IntroductionFields from './IntroductionFields';
import ServicesField from './ServicesField';
import SiteCard from './SiteCard';
import ThemeField from './ThemeField';
import { usePortfolioForm } from './usePortfolioForm';

const PortfolioEditor = ({ portfolio }) => {
  const navigation = useNavigation();
  const { form, ...actions } = usePortfolioForm(portfolio);
  const saveChanges = form.handleSubmit(actions.saveChanges);

  const previewButton = (
    <Button
      variant="secondary"
      title="Preview"
      isLoading={actions.isOpeningPreview}
      onPress={form.handleSubmit(actions.openPreview)}
    />
  );
  const primaryButton = portfolio.published ? (
    <Button title="Save changes" disabled={!form.formState.isDirty} onPress={saveChanges} />
  ) : (
    <Button
      icon="globe"
      title="Publish"
      isLoading={actions.isPublishing}
      onPress={form.handleSubmit(actions.publishSite)}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        title="Portfolio"
        onBack={navigation.goBack}
        actions={
          !portfolio.published && <Button variant="plain" title="Save" onPress={saveChanges} />
        }
        footer={<ButtonPair secondary={previewButton} primary={primaryButton} />}
      >
        <OfflineBanner message="Saved changes reach your website when you reconnect." />
        <Columns
          first={
            <>
              <SiteCard portfolio={portfolio} />
              <ThemeField />
              <IntroductionFields />
            </>
          }
          second={
            <>
              <FeaturedMediaField />
              <ServicesField />
              <ContactFields />
            </>
          }
        />
      </Screen>
    </FormProvider>
  );
};

export default PortfolioEditor;
