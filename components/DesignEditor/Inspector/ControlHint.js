import AppText from '../../Common/AppText';
import ControlRow from './ControlRow';

const ControlHint = ({ children }) => (
  <ControlRow>
    <AppText variant="caption" tone="textMuted">
      {children}
    </AppText>
  </ControlRow>
);

export default ControlHint;
