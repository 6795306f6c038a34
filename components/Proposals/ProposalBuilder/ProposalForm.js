import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { hasBookableItem } from '../../../tools/proposals/proposalRules';
import { useScreenSize } from '../../../tools/screenSize';
import Button from '../../Common/Button';
import ButtonPair from '../../Common/ButtonPair';
import Columns from '../../Common/Columns';
import ListCard from '../../Common/ListCard';
import OfflineBanner from '../../Common/OfflineBanner';
import Screen from '../../Common/Screen';
import Section from '../../Common/Section';
import SubScreen from '../../Common/SubScreen';
import SectionRow from '../../Events/EventEditor/SectionRow';
import DeleteProposalRow from '../DeleteProposalRow';
import ClientFields from './ClientFields';
import DepositField from './DepositField';
import { DETAIL_SECTIONS } from './detailSections';
import LineItemsField from './LineItemsField';
import SendSheet from './SendSheet';
import Totals from './Totals';
import { useProposalForm } from './useProposalForm';

const ProposalForm = ({ title, reusableItems, ...options }) => {
  const navigation = useNavigation();
  const { isWide } = useScreenSize();
  const { form, ...actions } = useProposalForm(options);
  const [section, setSection] = useState(null);
  const [hasTriedSending, setHasTriedSending] = useState(false);
  const [isChoosingChannel, setIsChoosingChannel] = useState(false);

  const startSending = ({ eventDate, items }) => {
    setHasTriedSending(true);
    setIsChoosingChannel(Boolean(eventDate) && hasBookableItem(items));
  };

  const footer = (
    <>
      <Totals currency={options.currency} />
      <ButtonPair
        secondary={
          <Button
            variant="secondary"
            title="Preview"
            isLoading={actions.isOpeningPreview}
            onPress={form.handleSubmit(actions.openPreview)}
          />
        }
        primary={
          <Button
            icon="paper-plane"
            title="Send proposal"
            isLoading={actions.isSending}
            onPress={form.handleSubmit(startSending)}
          />
        }
      />
    </>
  );

  const details = isWide ? (
    DETAIL_SECTIONS.map((item) => <item.Fields key={item.title} />)
  ) : (
    <ListCard>
      {DETAIL_SECTIONS.map((item) => (
        <SectionRow key={item.title} section={item} onPress={() => setSection(item)} />
      ))}
    </ListCard>
  );

  return (
    <FormProvider {...form}>
      <SubScreen
        title={section?.title}
        content={section && <section.Fields />}
        onClose={() => setSection(null)}
      >
        <Screen
          title={title}
          onBack={navigation.goBack}
          actions={
            <Button
              variant="plain"
              title="Save"
              onPress={form.handleSubmit(actions.saveAndClose)}
            />
          }
          footer={footer}
        >
          <OfflineBanner message="Save a draft now and send it when you reconnect." />
          <Columns
            first={
              <>
                <ClientFields isDateRequired={hasTriedSending} />
                <LineItemsField
                  currency={options.currency}
                  reusableItems={reusableItems}
                  isRequired={hasTriedSending}
                />
                <DepositField />
              </>
            }
            second={
              <>
                <Section overline="Details">{details}</Section>
                {options.draftId && (
                  <ListCard>
                    <DeleteProposalRow
                      proposalId={options.draftId}
                      warning="The draft will be deleted on every device."
                      onDeleted={actions.closeBuilder}
                    />
                  </ListCard>
                )}
              </>
            }
          />
        </Screen>
      </SubScreen>
      {isChoosingChannel && (
        <SendSheet onSend={actions.sendProposal} onClose={() => setIsChoosingChannel(false)} />
      )}
    </FormProvider>
  );
};

export default ProposalForm;
