import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import { useDeviceSetting } from '../../tools/contexts/WorkspaceContext';
import { PRINTER_SETTING } from '../../tools/printing/printerSettings';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import ProgressBar from '../Common/ProgressBar';
import Section from '../Common/Section';

const NEXT_STEP_COUNT = 3;

const useHasRecord = (entity, where) => useRecords(entity, { where, limit: 1 }).data?.length > 0;

/** With `isCollapsible`, it starts with only the next steps. */
const Checklist = ({ isCollapsible }) => {
  const navigation = useNavigation();
  const { logoAssetId, exitPin } = useAccount();
  const [printer] = useDeviceSetting(PRINTER_SETTING);
  const [isExpanded, setIsExpanded] = useState(false);
  const steps = [
    { title: 'Add your logo', isDone: Boolean(logoAssetId), screenName: 'BusinessProfile' },
    { title: 'Create an event', isDone: useHasRecord('event'), screenName: 'EventEditor' },
    { title: 'Choose an exit PIN', isDone: Boolean(exitPin), screenName: 'Settings' },
    {
      title: 'Take your first capture',
      isDone: useHasRecord('capture'),
      screenName: 'Tabs',
      params: { screen: 'Events' },
    },
    { title: 'Connect a printer', isDone: Boolean(printer), screenName: 'Printer' },
    {
      title: 'Make a design your own',
      isDone: useHasRecord('design'),
      screenName: 'Tabs',
      params: { screen: 'Designs' },
    },
    {
      title: 'Publish your portfolio',
      isDone: useHasRecord('portfolio', { published: true }),
      screenName: 'Portfolio',
    },
    {
      title: 'Send a proposal',
      isDone: useHasRecord('proposal', { sentAt: { not: null } }),
      screenName: 'ProposalBuilder',
    },
  ];
  const remainingSteps = steps.filter(({ isDone }) => !isDone);
  const doneCount = steps.length - remainingSteps.length;
  const isCollapsed = isCollapsible && !isExpanded;
  const shownSteps = isCollapsed ? remainingSteps.slice(0, NEXT_STEP_COUNT) : steps;

  return (
    <Section
      title="Getting started"
      actionTitle="All steps"
      onAction={isCollapsed && (() => setIsExpanded(true))}
    >
      <ListCard>
        <View style={styles.progress}>
          <AppText variant="captionStrong" tone="textSecondary">
            {doneCount} of {steps.length} done
          </AppText>
          <ProgressBar
            label="Getting started"
            fraction={doneCount / steps.length}
            color={colors.success}
          />
        </View>
        {shownSteps.map(({ title, isDone, screenName, params }) => (
          <ListRow
            key={title}
            title={title}
            label={`${title}: ${isDone ? 'done' : 'to do'}`}
            tone={isDone ? 'textMuted' : 'text'}
            leading={
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isDone ? 'success' : 'textMuted'}
                size={24}
              />
            }
            onPress={() => navigation.navigate(screenName, params, { pop: true })}
          />
        ))}
      </ListCard>
    </Section>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingVertical: spacing.lg },
});

export default Checklist;
