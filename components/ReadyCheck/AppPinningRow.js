import { useState } from 'react';
import { Platform } from 'react-native';
import Button from '../Common/Button';
import ListRow from '../Common/ListRow';
import NumberedSteps from '../Common/NumberedSteps';
import Sheet from '../Common/Sheet';

const GUIDED_ACCESS = {
  title: 'Guided Access',
  steps: [
    'Open Settings › Accessibility › Guided Access. Turn it on, set a passcode, and set Display Auto-Lock to Never.',
    'Come back and start the booth.',
    'Triple-click the top, side or Home button, then tap Start.',
    'To leave, triple-click again and enter the passcode.',
  ],
};

const SCREEN_PINNING = {
  title: 'Screen pinning',
  steps: [
    'Open Settings and search for “pin”. Turn on App pinning, and “Ask for PIN before unpinning”.',
    'Come back and start the booth.',
    'Open recent apps, tap the Boothlight icon, then tap Pin.',
    'To leave, swipe up and hold, or hold Back and Recents together.',
  ],
};

const { title, steps } = Platform.OS === 'android' ? SCREEN_PINNING : GUIDED_ACCESS;

/** An app cannot block the home gesture itself, so this explains the system's own lock. */
const AppPinningRow = () => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="shield-checkmark-outline"
        title={title}
        subtitle="How to keep guests in the app"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <NumberedSteps steps={steps} />
          <Button title="Got it" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
};

export default AppPinningRow;
