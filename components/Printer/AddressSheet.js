import { FormProvider, useForm } from 'react-hook-form';
import { limitLength, MAX_SHORT_TEXT_LENGTH } from '../../tools/formRules';
import { parsePrinterAddress } from '../../tools/printing/printerAddress';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import FormTextField from '../Common/FormTextField';
import Sheet from '../Common/Sheet';
import { useIppPrinterLookup } from './useIppPrinterLookup';

const ADDRESS_RULES = {
  ...limitLength(MAX_SHORT_TEXT_LENGTH),
  validate: (text) =>
    Boolean(parsePrinterAddress(text)) || 'Enter an IP address, a host name or an ipp:// link.',
};

const AddressSheet = ({ onChoose, onClose }) => {
  const form = useForm({ defaultValues: { address: '' } });
  const { lookUpPrinter, isLookingUp, errorMessage } = useIppPrinterLookup(onChoose);
  const submitAddress = form.handleSubmit(({ address }) =>
    lookUpPrinter({ url: parsePrinterAddress(address) }),
  );

  return (
    <FormProvider {...form}>
      <Sheet title="Enter an address" onClose={onClose}>
        <FormTextField
          name="address"
          label="Printer address"
          hint="Its IP address or host name. For a printer shared by CUPS, add /printers/ and its name."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          rules={ADDRESS_RULES}
        />
        {errorMessage && <Banner tone="danger" message={errorMessage} />}
        <Button title="Connect" isLoading={isLookingUp} onPress={submitAddress} />
      </Sheet>
    </FormProvider>
  );
};

export default AddressSheet;
