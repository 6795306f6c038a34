import { useState } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { colors } from '../../constants/theme';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { useServices } from '../../tools/contexts/ServicesContext';
import Banner from '../Common/Banner';
import Columns from '../Common/Columns';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import NumberedSteps from '../Common/NumberedSteps';
import Section from '../Common/Section';
import AddressSheet from './AddressSheet';
import { useIppPrinterLookup } from './useIppPrinterLookup';
import { usePrinterDiscovery } from './usePrinterDiscovery';

const SYSTEM_SERVICE_NOTE =
  Platform.OS === 'android'
    ? 'Opens Android’s print dialog for each print'
    : 'AirPrint, with no paper or jam reports';

const CONNECTION_STEPS = [
  'Turn the printer on and load 4×6 paper.',
  'Put it on the same Wi-Fi as this device. That network needs no internet.',
  'For a USB printer, plug it into a print server or a computer that shares it.',
  'Choose it here, then print the alignment sheet.',
];

const PrinterPicker = ({ onChoose }) => {
  const { printer: printerService } = useServices();
  const { printers, hasFailed } = usePrinterDiscovery();
  const { lookUpPrinter, isLookingUp, errorMessage } = useIppPrinterLookup(onChoose);
  const [isEnteringAddress, setIsEnteringAddress] = useState(false);

  const [chooseSystemPrinter] = useAction(async () => {
    const printer = await printerService.selectPrinter();
    if (printer) {
      await onChoose({ ...printer, kind: 'system', id: `system:${printer.name}` });
    }
  });

  return (
    <Columns
      first={
        <>
          <Section overline="On this network">
            {errorMessage && <Banner tone="danger" message={errorMessage} />}
            <ListCard>
              {printers.map((printer) => (
                <ListRow
                  key={printer.url}
                  icon="print-outline"
                  title={printer.name}
                  subtitle="Prints with no dialog, and reports its paper"
                  disabled={isLookingUp}
                  onPress={() => lookUpPrinter(printer)}
                />
              ))}
              {hasFailed && printers.length === 0 ? (
                <ListRow
                  icon="wifi-outline"
                  tone="warning"
                  title="Can’t search this network"
                  subtitle="Turn on Wi-Fi, and allow local network access for Boothlight in Settings."
                />
              ) : (
                <ListRow
                  icon="wifi-outline"
                  title={isLookingUp ? 'Connecting…' : 'Looking for printers…'}
                  subtitle="Join the same Wi-Fi as the printer or its print server."
                  trailing={<ActivityIndicator aria-label="Searching" color={colors.link} />}
                />
              )}
            </ListCard>
          </Section>
          <Section overline="Other ways">
            <ListCard>
              <ListRow
                icon="create-outline"
                title="Enter an address"
                subtitle="For a printer or print server that isn’t listed"
                onPress={() => setIsEnteringAddress(true)}
              />
              <ListRow
                icon="phone-portrait-outline"
                title="System print service"
                subtitle={SYSTEM_SERVICE_NOTE}
                onPress={chooseSystemPrinter}
              />
            </ListCard>
            {isEnteringAddress && (
              <AddressSheet onChoose={onChoose} onClose={() => setIsEnteringAddress(false)} />
            )}
          </Section>
        </>
      }
      second={
        <Section overline="Getting connected">
          <NumberedSteps steps={CONNECTION_STEPS} />
        </Section>
      }
    />
  );
};

export default PrinterPicker;
