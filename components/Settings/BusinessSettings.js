import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useFeedback } from '../../tools/contexts/FeedbackContext';
import { joinDetails } from '../../tools/formatting';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Section from '../Common/Section';
import ChoosePinSheet from '../Pin/ChoosePinSheet';

const BusinessSettings = () => {
  const navigation = useNavigation();
  const { businessName, currency, exitPin } = useAccount();
  const { showToast } = useFeedback();
  const [isChoosingPin, setIsChoosingPin] = useState(false);

  return (
    <Section overline="Business">
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title="Business profile"
          subtitle={joinDetails(businessName, currency)}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
        <ListRow
          icon="keypad-outline"
          title="Exit PIN"
          subtitle={exitPin ? 'Change the 4 digits that unlock a booth' : 'Not chosen yet'}
          onPress={() => setIsChoosingPin(true)}
        />
      </ListCard>
      {isChoosingPin && (
        <ChoosePinSheet
          onSaved={() => showToast('PIN saved. Other devices get it when they sync.')}
          onClose={() => setIsChoosingPin(false)}
        />
      )}
    </Section>
  );
};

export default BusinessSettings;
