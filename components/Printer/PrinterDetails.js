import { StyleSheet } from 'react-native';
import { PRINTER_STATES } from '../../constants/printing';
import { spacing } from '../../constants/theme';
import { useAction } from '../../tools/contexts/FeedbackContext';
import { usePrinter } from '../../tools/contexts/PrintQueueContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { updatePrinter } from '../../tools/printing/printerSettings';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import Card from '../Common/Card';
import Columns from '../Common/Columns';
import IconTile from '../Common/IconTile';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import SwitchRow from '../Common/SwitchRow';
import PaperCounterRow from './PaperCounterRow';
import PrintQueueRow from './PrintQueueRow';

const CONNECTION_NOTES = {
  ipp: 'Prints with no dialog. Load 4×6 paper; strips print two to a sheet.',
  system:
    'Uses this device’s print service, which can’t confirm a print or report paper. For a drop-off, choose a network printer.',
};
const UNKNOWN_STATE = { label: 'Checking…', tone: 'textMuted' };

const PrinterDetails = ({ printer, navigation, onChangePrinter, onRemovePrinter }) => {
  const { settings } = useWorkspace();
  const { printerState } = usePrinter();
  const [saveFields] = useAction((fields) => updatePrinter(settings, fields));
  const isStateKnown = printer.kind === 'ipp' || printerState !== 'ready';

  return (
    <Columns
      first={
        <Card style={styles.summary}>
          <IconTile icon="print" tone="link" size={72} />
          <AppText role="heading" variant="subtitle" isCentered>
            {printer.name}
          </AppText>
          {isStateKnown && <Badge {...(PRINTER_STATES[printerState] ?? UNKNOWN_STATE)} />}
          <AppText variant="caption" tone="textMuted" isCentered>
            {CONNECTION_NOTES[printer.kind]}
          </AppText>
        </Card>
      }
      second={
        <>
          <ListCard>
            <PrintQueueRow navigation={navigation} />
            <PaperCounterRow
              sheetsLeft={printer.sheetsLeft}
              onChange={(sheetsLeft) => saveFields({ sheetsLeft })}
            />
            <ListRow
              icon="scan-outline"
              title="Alignment"
              subtitle="Print a test sheet and fix cropping"
              onPress={() => navigation.navigate('PrinterAlignment')}
            />
            {printer.cutOption && (
              <SwitchRow
                icon="cut-outline"
                title="Cut strips"
                subtitle="The printer cuts 2×6 strips apart"
                value={printer.isCutEnabled}
                onChange={(isCutEnabled) => saveFields({ isCutEnabled })}
              />
            )}
          </ListCard>
          <ListCard>
            <ListRow icon="swap-horizontal" title="Change printer" onPress={onChangePrinter} />
            <ListRow
              icon="close-circle-outline"
              title="Stop using this printer"
              tone="danger"
              trailing={false}
              onPress={onRemovePrinter}
            />
          </ListCard>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});

export default PrinterDetails;
