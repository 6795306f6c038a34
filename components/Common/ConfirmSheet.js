import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

const ConfirmSheet = ({
  question: { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive },
  onAnswer,
}) => (
  <Sheet title={title} onClose={() => onAnswer(false)}>
    <AppText tone="textSecondary">{message}</AppText>
    <Button
      variant={isDestructive ? 'danger' : 'primary'}
      title={confirmLabel}
      onPress={() => onAnswer(true)}
    />
    <Button variant="secondary" title={cancelLabel} onPress={() => onAnswer(false)} />
  </Sheet>
);

export default ConfirmSheet;
