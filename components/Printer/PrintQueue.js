import { PRINTER_STATES } from '../../constants/printing';
import { usePrinter } from '../../tools/contexts/PrintQueueContext';
import { usePagedRecords } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { useScreenSize } from '../../tools/screenSize';
import Banner from '../Common/Banner';
import PagedList from '../Common/PagedList';
import Screen from '../Common/Screen';
import NoPrints from './NoPrints';
import PrintJobCard from './PrintJobCard';

const PrinterProblemBanner = ({ navigation }) => {
  const { printer, printerState } = usePrinter();
  if (!printerState || printerState === 'ready') {
    return null;
  }
  const { label, tone } = PRINTER_STATES[printerState];
  return (
    <Banner
      tone={tone}
      message={
        printer
          ? `${label}. Waiting prints resume once it’s fixed.`
          : 'This device has no printer yet.'
      }
      actionTitle="Printer"
      onAction={() => navigation.navigate('Printer')}
    />
  );
};

/** Route params: `eventId` for that event's jobs on every device; otherwise this device's jobs. */
const PrintQueue = ({ navigation, route }) => {
  const { installationId } = useWorkspace();
  const { isWide } = useScreenSize();
  const eventId = route.params?.eventId;
  const jobsQuery = usePagedRecords('printJob', {
    where: eventId ? { eventId } : { installationId },
  });

  return (
    <Screen title="Print queue" onBack={navigation.goBack} isScrollable={false}>
      <PrinterProblemBanner navigation={navigation} />
      <PagedList
        query={jobsQuery}
        columnCount={isWide ? 2 : 1}
        empty={<NoPrints />}
        renderItem={(job) => <PrintJobCard job={job} />}
      />
    </Screen>
  );
};

export default PrintQueue;
