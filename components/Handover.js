import { FormProvider, useForm } from 'react-hook-form';
import { normalizeEmail } from '../tools/addresses';
import { useAction, useFeedback } from '../tools/contexts/FeedbackContext';
import { useLiveQuery } from '../tools/contexts/useLiveQuery';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { formatCount } from '../tools/formatting';
import { summarizeHandover } from '../tools/galleries/handover';
import { useScreenSize } from '../tools/screenSize';
import Banner from './Common/Banner';
import Button from './Common/Button';
import Columns from './Common/Columns';
import EmailField from './Common/EmailField';
import EmptyState from './Common/EmptyState';
import OfflineBanner from './Common/OfflineBanner';
import QueryResult from './Common/QueryResult';
import Screen from './Common/Screen';
import { useRouteEvent } from './Events/useRouteEvent';
import RecapContents from './Handover/RecapContents';
import SentRecaps from './Handover/SentRecaps';

const describePendingFiles = (count) =>
  `${formatCount(count, 'file is', 'files are')} still uploading`;

const Handover = ({ navigation }) => {
  const event = useRouteEvent();
  const { api, database, sync } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const { isLandscape } = useScreenSize();
  const form = useForm({ defaultValues: { email: event.clientEmail ?? '' } });
  const loadSummary = () => summarizeHandover(database, event);
  const query = useLiveQuery(['capture', 'asset'], [event.id, event.autoApprove], loadSummary);
  const hasContent = query.data?.readyCount > 0 || query.data?.pendingCount > 0;

  const [sendRecap, isSending] = useAction(async ({ email }) => {
    await sync.syncRecords();
    const { pendingCount } = await loadSummary();
    const isConfirmed =
      pendingCount === 0 ||
      (await confirmAction({
        title: describePendingFiles(pendingCount),
        message: 'A download made now will be incomplete. The recap updates as each file arrives.',
        confirmLabel: 'Send anyway',
        cancelLabel: 'Wait',
      }));
    if (isConfirmed) {
      await api.events.sendRecap(event.id, { recipient: normalizeEmail(email) });
      await sync.syncRecords();
      showToast('The recap is on its way');
    }
  });

  const renderSummary = (summary) => (
    <Columns
      isStacked={!isLandscape}
      first={<RecapContents event={event} summary={summary} />}
      second={
        <>
          <FormProvider {...form}>
            <EmailField
              label="Client’s email"
              hint="They get a page with the highlights, the engagement figures and one download of every approved capture and original shot. It has no guest contact details."
            />
          </FormProvider>
          {summary.pendingCount > 0 && (
            <Banner
              icon="cloud-upload-outline"
              message={`${describePendingFiles(summary.pendingCount)}. Keep the booth’s app open and online.`}
            />
          )}
        </>
      }
    />
  );

  return (
    <Screen
      title="Client handover"
      onBack={navigation.goBack}
      footer={
        hasContent && (
          <Button
            icon="paper-plane"
            title="Email the recap"
            isLoading={isSending}
            onPress={form.handleSubmit(sendRecap)}
          />
        )
      }
    >
      <OfflineBanner message="Reconnect to send the recap." />
      <QueryResult query={query}>
        {(summary) =>
          hasContent ? (
            renderSummary(summary)
          ) : (
            <EmptyState
              icon="gift-outline"
              title="Nothing to hand over yet"
              message="Once this event has approved captures, send your client a recap with everything in one download."
              actionTitle="Review captures"
              onAction={() => navigation.navigate('Moderation', { event })}
            />
          )
        }
      </QueryResult>
      <SentRecaps event={event} />
    </Screen>
  );
};

export default Handover;
