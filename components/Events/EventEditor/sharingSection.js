import xor from 'lodash/xor';
import { SHARE_CHANNELS } from '../../../constants/events';
import { useAccount } from '../../../tools/contexts/AccountContext';
import { MAX_LONG_TEXT_LENGTH } from '../../../tools/formRules';
import { getTranslator } from '../../../tools/translations';
import FormTextField from '../../Common/FormTextField';
import ListCard from '../../Common/ListCard';
import SwitchRow from '../../Common/SwitchRow';
import { useFormValue } from '../../Common/useFormValue';
import { describeSharing } from '../describeEvent';

const CHANNEL_DESCRIPTIONS = {
  qr: 'Guests scan it with their phone.',
  email: 'Sent as soon as the booth is online.',
  sms: 'Opens Messages, or waits for your phone.',
  nearby: 'AirDrop or Quick Share.',
};

const SharingFields = () => {
  const { businessName } = useAccount();
  const [shareChannels, setShareChannels] = useFormValue('shareChannels');
  const [language] = useFormValue('language');

  return (
    <>
      <ListCard>
        {Object.entries(SHARE_CHANNELS).map(([channel, { label, icon }]) => (
          <SwitchRow
            key={channel}
            icon={icon}
            title={label}
            subtitle={CHANNEL_DESCRIPTIONS[channel]}
            value={shareChannels.includes(channel)}
            onChange={() => setShareChannels(xor(shareChannels, [channel]))}
          />
        ))}
      </ListCard>
      <FormTextField
        multiline
        name="consentText"
        label="Consent wording"
        placeholder={getTranslator(language)('share.consent', { businessName })}
        hint="Guests who tick this become contacts. Everyone gets their photos either way."
        maxLength={MAX_LONG_TEXT_LENGTH}
      />
    </>
  );
};

export default {
  title: 'Sharing',
  icon: 'share-outline',
  useSummary: describeSharing,
  Fields: SharingFields,
};
