import { useWatch } from 'react-hook-form';
import ListRow from '../../Common/ListRow';

const SectionRow = ({ section: { icon, title, useSummary }, isSelected, onPress }) => (
  <ListRow
    icon={icon}
    title={title}
    subtitle={useSummary(useWatch())}
    isSelected={isSelected}
    onPress={onPress}
  />
);

export default SectionRow;
