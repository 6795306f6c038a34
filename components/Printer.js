import { useState } from 'react';
import { useAction } from '../tools/contexts/FeedbackContext';
import { useDeviceSetting, useWorkspace } from '../tools/contexts/WorkspaceContext';
import { PRINTER_SETTING, selectPrinter } from '../tools/printing/printerSettings';
import { useScreenSize } from '../tools/screenSize';
import Screen from './Common/Screen';
import PrinterDetails from './Printer/PrinterDetails';
import PrinterPicker from './Printer/PrinterPicker';
import RecentPrints from './Printer/RecentPrints';

const Printer = ({ navigation }) => {
  const { settings } = useWorkspace();
  const { isWide } = useScreenSize();
  const [printer] = useDeviceSetting(PRINTER_SETTING);
  const [isChanging, setIsChanging] = useState(false);
  const [choosePrinter] = useAction(async (chosenPrinter) => {
    await selectPrinter(settings, chosenPrinter);
    setIsChanging(false);
  });

  return printer && !isChanging ? (
    <Screen title="Printer" onBack={navigation.goBack}>
      <PrinterDetails
        printer={printer}
        navigation={navigation}
        onChangePrinter={() => setIsChanging(true)}
        onRemovePrinter={() => choosePrinter(null)}
      />
      {isWide && <RecentPrints />}
    </Screen>
  ) : (
    <Screen
      title="Choose a printer"
      onBack={isChanging ? () => setIsChanging(false) : navigation.goBack}
    >
      <PrinterPicker onChoose={choosePrinter} />
    </Screen>
  );
};

export default Printer;
