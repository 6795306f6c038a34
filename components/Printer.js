import { useAction } from '../tools/contexts/FeedbackContext';
import { usePrintQueue } from '../tools/contexts/PrintQueueContext';
import { useServices } from '../tools/contexts/ServicesContext';
import { useRecords } from '../tools/contexts/useLiveQuery';
import { useDeviceSetting, useWorkspace } from '../tools/contexts/WorkspaceContext';
import { formatAge } from '../tools/dates';
import { PRINTER_SETTING, PRINTER_UNAVAILABLE } from '../tools/printing/printQueue';
import Button from './Common/Button';
import ListCard from './Common/ListCard';
import ListRow from './Common/ListRow';
import Screen from './Common/Screen';
import Section from './Common/Section';

const Printer = ({ navigation }) => {
  const { printer } = useServices();
  const { installationId } = useWorkspace();
  const [selectedPrinter, setSelectedPrinter] = useDeviceSetting(PRINTER_SETTING);
  const { data: failedJobs = [] } = useRecords('printJob', {
    where: { status: 'failed', installationId },
    limit: 50,
  });
  const [retryJob] = useAction(usePrintQueue().retryJob);
  const [choosePrinter] = useAction(async () =>
    setSelectedPrinter((await printer.selectPrinter()) ?? selectedPrinter),
  );

  return (
    <Screen
      isNarrow
      title="Printer"
      onBack={navigation.goBack}
      footer={<Button title="Choose printer" onPress={choosePrinter} />}
    >
      <ListCard>
        <ListRow
          icon="print-outline"
          title={selectedPrinter?.name ?? 'No printer yet'}
          subtitle="Load 4×6 paper. Strips print two to a sheet."
        />
      </ListCard>
      {failedJobs.length > 0 && (
        <Section title="Didn’t print">
          <ListCard>
            {failedJobs.map((job) => (
              <ListRow
                key={job.id}
                title={job.error === PRINTER_UNAVAILABLE ? 'Printer unavailable' : job.error}
                subtitle={formatAge(job.createdAt)}
                trailing={<Button variant="plain" title="Retry" onPress={() => retryJob(job)} />}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
};

export default Printer;
