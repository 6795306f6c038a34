import groupBy from 'lodash/groupBy';
import Badge from '../Common/Badge';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Section from '../Common/Section';
import { describeEntity, describeRetry } from './describeItem';

const PendingChanges = ({ operations }) => {
  const groups = groupBy(operations, ({ entity }) => describeEntity(entity).group);
  return (
    <Section overline="Waiting to send">
      <ListCard>
        {Object.entries(groups).map(([title, group]) => (
          <ListRow
            key={title}
            icon={describeEntity(group[0].entity).icon}
            title={title}
            subtitle={describeRetry(group.find(({ error }) => error)?.error)}
            subtitleTone="warning"
            trailing={<Badge label={String(group.length)} tone="link" />}
          />
        ))}
      </ListCard>
    </Section>
  );
};

export default PendingChanges;
