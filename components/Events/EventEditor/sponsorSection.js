import { getEventTitle } from '../../../tools/designs/designText';
import { joinDetails } from '../../../tools/formatting';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../../tools/formRules';
import FormTextField from '../../Common/FormTextField';
import ListCard from '../../Common/ListCard';
import LogoRow from '../../Common/LogoRow';
import { useFormValue } from '../../Common/useFormValue';

const SponsorFields = () => {
  const [logoAssetId, setLogoAssetId] = useFormValue('logoAssetId');
  const [name] = useFormValue('name');
  const [printedTitle] = useFormValue('printedTitle');

  return (
    <>
      <ListCard>
        <LogoRow
          title="Event logo"
          emptyText="Replaces yours on this event’s design, pages and emails."
          assetId={logoAssetId}
          onChange={setLogoAssetId}
        />
      </ListCard>
      <FormTextField
        name="emailSubject"
        label="Email subject"
        placeholder={`Your photos from ${getEventTitle({ name, printedTitle })}`}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <FormTextField
        multiline
        name="emailMessage"
        label="Email message"
        placeholder="Thanks for stopping by the booth. Your photos are ready to save and share."
        hint="Guests see this below their photo."
        maxLength={MAX_LONG_TEXT_LENGTH}
      />
    </>
  );
};

export default {
  title: 'Sponsor branding',
  icon: 'ribbon-outline',
  useSummary: ({ logoAssetId, emailSubject, emailMessage }) =>
    joinDetails(logoAssetId && 'Own logo', (emailSubject || emailMessage) && 'Own email') ||
    'Your logo and the standard email',
  Fields: SponsorFields,
};
