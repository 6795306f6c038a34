import { requireText } from '../../tools/formRules';
import {
  getCountryCurrency,
  getCountryName,
  getTimeZoneName,
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../../tools/regions';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Columns from '../Common/Columns';
import FormTextField from '../Common/FormTextField';
import ListCard from '../Common/ListCard';
import LogoRow from '../Common/LogoRow';
import SelectRow from '../Common/SelectRow';
import { useFormValue } from '../Common/useFormValue';
import GuestPagePreview from './GuestPagePreview';

/** The business's fields, with `note` under them, and a preview that follows the form. */
const BusinessFields = ({ note }) => {
  const [businessName] = useFormValue('businessName');
  const { isLandscape } = useScreenSize();
  const [logoAssetId, setLogoAssetId] = useFormValue('logoAssetId');
  const [country, setCountry] = useFormValue('country');
  const [currency, setCurrency] = useFormValue('currency');
  const [timeZone, setTimeZone] = useFormValue('timeZone');

  const changeCountry = (countryCode) => {
    setCountry(countryCode);
    setCurrency(getCountryCurrency(countryCode) ?? currency);
  };

  const fields = (
    <>
      <FormTextField
        name="businessName"
        label="Business name"
        rules={requireText('Enter your business name.')}
        autoCapitalize="words"
      />
      <ListCard>
        <LogoRow title="Logo" assetId={logoAssetId} onChange={setLogoAssetId} />
        <SelectRow
          icon="earth-outline"
          title="Country"
          subtitle={getCountryName(country)}
          listOptions={listCountryOptions}
          value={country}
          onChange={changeCountry}
        />
        <SelectRow
          icon="cash-outline"
          title="Currency"
          subtitle={currency}
          listOptions={listCurrencyOptions}
          value={currency}
          onChange={setCurrency}
        />
        <SelectRow
          icon="time-outline"
          title="Time zone"
          subtitle={getTimeZoneName(timeZone)}
          listOptions={listTimeZoneOptions}
          value={timeZone}
          onChange={setTimeZone}
        />
      </ListCard>
      <AppText variant="caption" tone="textMuted">
        {note}
      </AppText>
    </>
  );

  return (
    <Columns
      isStacked={!isLandscape}
      first={fields}
      second={<GuestPagePreview businessName={businessName} logoAssetId={logoAssetId} />}
    />
  );
};

export default BusinessFields;
