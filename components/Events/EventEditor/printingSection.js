import { formatCount, joinDetails } from '../../../tools/formatting';
import { getPrintSettings } from '../../../tools/printing/printLimits';
import AppText from '../../Common/AppText';
import ListCard from '../../Common/ListCard';
import Section from '../../Common/Section';
import StepperRow from '../../Common/StepperRow';
import SwitchRow from '../../Common/SwitchRow';
import { useFormValue } from '../../Common/useFormValue';
import { describePrinting } from '../describeEvent';
import PrintSizeChips from './PrintSizeChips';

const INITIAL_EVENT_LIMIT = 200;

const PrintOptions = ({ printSize }) => {
  const [printCopies, setPrintCopies] = useFormValue('printCopies');
  const [printSettings, setPrintSettings] = useFormValue('printSettings');
  const settings = getPrintSettings({ printSettings });
  const updateSettings = (fields) => setPrintSettings({ ...settings, ...fields });
  const hasEventLimit = settings.maxSheetsPerEvent !== null;

  return (
    <>
      <ListCard>
        <StepperRow
          icon="copy-outline"
          title="Copies"
          subtitle={printSize === '2x6' && 'Two strips each'}
          min={1}
          max={4}
          value={printCopies}
          onChange={setPrintCopies}
        />
        <SwitchRow
          icon="flash-outline"
          title="Auto-print"
          subtitle="Prints every capture that a guest keeps"
          value={settings.autoPrint}
          onChange={(autoPrint) => updateSettings({ autoPrint })}
        />
      </ListCard>
      <Section overline="Limits">
        <ListCard>
          <StepperRow
            title="Prints of each capture"
            min={1}
            max={10}
            value={settings.maxPrintsPerCapture}
            onChange={(maxPrintsPerCapture) => updateSettings({ maxPrintsPerCapture })}
          />
          <SwitchRow
            title="Limit the whole event"
            subtitle="Guests can still share after the limit"
            value={hasEventLimit}
            onChange={(isLimited) =>
              updateSettings({ maxSheetsPerEvent: isLimited ? INITIAL_EVENT_LIMIT : null })
            }
          />
          {hasEventLimit && (
            <StepperRow
              title="Sheets for the event"
              min={25}
              max={5000}
              step={25}
              value={settings.maxSheetsPerEvent}
              onChange={(maxSheetsPerEvent) => updateSettings({ maxSheetsPerEvent })}
            />
          )}
        </ListCard>
        <AppText variant="caption" tone="textMuted">
          Staff can always reprint. Each device chooses its printer in the Ready check.
        </AppText>
      </Section>
    </>
  );
};

const PrintingFields = () => {
  const [printSize] = useFormValue('printSize');
  return (
    <>
      <PrintSizeChips />
      {printSize !== 'none' && <PrintOptions printSize={printSize} />}
    </>
  );
};

const summarizePrinting = (values) => {
  const { autoPrint, maxSheetsPerEvent } = getPrintSettings(values);
  const options = [
    autoPrint && 'auto-print',
    maxSheetsPerEvent && `up to ${formatCount(maxSheetsPerEvent, 'sheet')}`,
  ];
  return joinDetails(describePrinting(values), ...(values.printSize === 'none' ? [] : options));
};

export default {
  title: 'Printing',
  icon: 'print-outline',
  useSummary: summarizePrinting,
  Fields: PrintingFields,
};
