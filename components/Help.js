import { Linking } from 'react-native';
import { useIsOwner } from '../tools/contexts/AccountContext';
import { useAction } from '../tools/contexts/FeedbackContext';
import { useSession } from '../tools/contexts/SessionContext';
import { useScreenSize } from '../tools/screenSize';
import Columns from './Common/Columns';
import ListCard from './Common/ListCard';
import ListRow from './Common/ListRow';
import Screen from './Common/Screen';
import Section from './Common/Section';
import Checklist from './Help/Checklist';
import { GUIDES } from './Help/guides';

const Help = ({ navigation }) => {
  const isOwner = useIsOwner();
  const { isWide } = useScreenSize();
  const { communityUrl } = useSession().profile;
  const [openCommunity] = useAction(() => Linking.openURL(communityUrl));
  const guides = Object.entries(GUIDES).filter(([, guide]) => isOwner || !guide.isOwnerOnly);

  return (
    <Screen title="Help" isNarrow={!isOwner} onBack={navigation.goBack}>
      <Columns
        isStacked={!isOwner}
        first={isOwner && <Checklist isCollapsible={!isWide} />}
        second={
          <>
            <Section title="Guides">
              <ListCard>
                {guides.map(([guideId, { icon, title, summary }]) => (
                  <ListRow
                    key={guideId}
                    icon={icon}
                    title={title}
                    subtitle={summary}
                    onPress={() => navigation.navigate('HelpGuide', { guideId })}
                  />
                ))}
              </ListCard>
            </Section>
            <Section title="Ask someone">
              <ListCard>
                <ListRow
                  icon="chatbubbles-outline"
                  title="Contact support"
                  subtitle="We reply by email."
                  onPress={() => navigation.navigate('SupportForm')}
                />
                {Boolean(communityUrl) && (
                  <ListRow
                    icon="people-outline"
                    title="Owner community"
                    subtitle="Swap tips with other booth owners."
                    onPress={openCommunity}
                  />
                )}
              </ListCard>
            </Section>
          </>
        }
      />
    </Screen>
  );
};

export default Help;
