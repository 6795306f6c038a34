import { useNavigation } from '@react-navigation/native';
import { useIsOwner } from '../../tools/contexts/AccountContext';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import Section from '../Common/Section';
import captureSection from './EventEditor/captureSection';
import designSection from './EventEditor/designSection';
import dropOffSection from './EventEditor/dropOffSection';
import printingSection from './EventEditor/printingSection';
import sharingSection from './EventEditor/sharingSection';

const SECTIONS = [designSection, captureSection, printingSection, sharingSection, dropOffSection];

const SetupRow = ({ event, section: { icon, title, useSummary } }) => {
  const navigation = useNavigation();
  const summary = useSummary(event);
  const openEditor = () => navigation.navigate('EventEditor', { event, sectionTitle: title });
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={summary}
      label={`Edit ${title.toLowerCase()}`}
      accessibilityHint={summary}
      onPress={useIsOwner() ? openEditor : undefined}
    />
  );
};

/** The booth's main settings. For the owner, each row opens its section of the editor. */
const EventSetup = ({ event }) => (
  <Section title="Booth set-up">
    <ListCard>
      {SECTIONS.map((section) => (
        <SetupRow key={section.title} event={event} section={section} />
      ))}
    </ListCard>
  </Section>
);

export default EventSetup;
