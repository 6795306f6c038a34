import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme';

const Icon = ({ name, size = 22, tone = 'textSecondary', color = colors[tone] }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
