import { render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import Button from '../../../components/Common/Button';
import FeedbackProvider from '../../../components/Common/FeedbackProvider';
import Sheet from '../../../components/Common/Sheet';
import { pressButton } from '../../../test/renderApp';
import { useFeedback } from '../../../tools/contexts/FeedbackContext';

const CopyButton = () => {
  const { showToast } = useFeedback();
  return <Button title="Copy" onPress={() => showToast('Link copied')} />;
};

const SheetStack = ({ isOuterOpen, isInnerOpen }) => (
  <FeedbackProvider>
    <CopyButton />
    {isOuterOpen && <Sheet title="Outer">{isInnerOpen && <Sheet title="Inner" />}</Sheet>}
  </FeedbackProvider>
);

test('a toast is inside the window of the sheet that opened last', async () => {
  render(<SheetStack isOuterOpen />);
  screen.rerender(<SheetStack isOuterOpen isInnerOpen />);

  await pressButton('Copy');

  const innerWindow = screen.UNSAFE_getAllByType(Modal).at(-1);
  expect(within(innerWindow).getByText('Link copied')).toBeOnTheScreen();
  expect(screen.getAllByText('Link copied')).toHaveLength(1);
});

test('a toast stays after its sheet closes', async () => {
  render(<SheetStack isOuterOpen />);
  await pressButton('Copy');

  screen.rerender(<SheetStack />);

  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});

test('a toast is announced to a screen reader', async () => {
  render(<SheetStack />);

  await pressButton('Copy');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Link copied');
});
