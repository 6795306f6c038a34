import Icon from '../Common/Icon';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import RampChart from './RampChart';

const TemplateList = ({ templates, selectedId, onSelect }) => (
  <ListCard>
    {templates.map((template) => (
      <ListRow
        key={template.id}
        role="radio"
        label={template.name}
        aria-checked={template.id === selectedId}
        leading={<RampChart speedRamps={template.speedRamps} />}
        title={template.name}
        subtitle={template.description ?? 'Your template'}
        trailing={template.id === selectedId && <Icon name="checkmark-circle" tone="accent" />}
        onPress={() => onSelect(template)}
      />
    ))}
  </ListCard>
);

export default TemplateList;
