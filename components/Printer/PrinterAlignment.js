import { StyleSheet } from 'react-native';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { usePrinterConnection } from '../../tools/contexts/PrintQueueContext';
import { useDeviceSetting, useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { ALIGNMENT_SHEET } from '../../tools/printing/alignmentSheet';
import { describePrintError } from '../../tools/printing/describePrinting';
import {
  DEFAULT_ALIGNMENT,
  PRINTER_SETTING,
  updatePrinter,
} from '../../tools/printing/printerSettings';
import { buildSheetDesign } from '../../tools/printing/printSheet';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import Columns from '../Common/Columns';
import IconButton from '../Common/IconButton';
import ListCard from '../Common/ListCard';
import Screen from '../Common/Screen';
import StepperRow from '../Common/StepperRow';
import DesignPreview from '../DesignCanvas/DesignPreview';

const OFFSET_STEPPER = { min: -10, max: 10, step: 0.5, formatValue: (value) => `${value} mm` };
const STEPPERS = {
  scalePercent: {
    title: 'Size',
    min: 90,
    max: 105,
    step: 0.5,
    formatValue: (value) => `${value}%`,
  },
  offsetXMm: { title: 'Move right', ...OFFSET_STEPPER },
  offsetYMm: { title: 'Move down', ...OFFSET_STEPPER },
};

/** Opened from the Printer screen, so a printer is selected. */
const PrinterAlignment = ({ navigation }) => {
  const { settings } = useWorkspace();
  const { showToast } = useFeedback();
  const { height, isTablet, isLandscape } = useScreenSize();
  const previewHeightFraction = isTablet ? 0.56 : 0.36;
  const connection = usePrinterConnection();
  const [{ alignment }] = useDeviceSetting(PRINTER_SETTING);
  const [saveAlignment] = useAction((fields) =>
    updatePrinter(settings, { alignment: { ...alignment, ...fields } }),
  );
  const [printTestSheet, isPrinting] = useAction(async () => {
    const { error } = await connection.printTestSheet(ALIGNMENT_SHEET);
    if (error) {
      showToast(describePrintError(error), 'danger');
    }
  });

  return (
    <Screen
      title="Alignment"
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="refresh"
          label="Reset alignment"
          onPress={() => saveAlignment(DEFAULT_ALIGNMENT)}
        />
      }
      footer={
        <Button
          icon="print-outline"
          title="Print test sheet"
          isLoading={isPrinting}
          onPress={printTestSheet}
        />
      }
    >
      <Columns
        isStacked={!isLandscape}
        first={
          <Card style={styles.preview}>
            <DesignPreview
              design={buildSheetDesign(ALIGNMENT_SHEET.layers, alignment)}
              bounds={{ width: Infinity, height: height * previewHeightFraction }}
            />
          </Card>
        }
        second={
          <>
            <ListCard>
              {Object.entries(STEPPERS).map(([field, stepper]) => (
                <StepperRow
                  key={field}
                  {...stepper}
                  value={alignment[field]}
                  onChange={(value) => saveAlignment({ [field]: value })}
                />
              ))}
            </ListCard>
            <AppText tone="textMuted">
              Borderless printers crop about 3 mm, which a size of 95% makes up for. Move the sheet
              until opposite rulers match and the cut follows the red line. Changes are saved for
              this printer.
            </AppText>
          </>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});

export default PrinterAlignment;
