import Button from '../Common/Button';
import { useGuest } from './GuestContext';

/** A large button in the event's accent colour. `variant` is "primary" or "secondary". */
const GuestButton = ({ variant = 'primary', ...props }) => (
  <Button isLarge palette={useGuest().theme[variant]} {...props} />
);

export default GuestButton;
