import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DESIGN_CATEGORIES } from '../../constants/designCategories';
import { spacing } from '../../constants/theme';
import { useLiveQuery } from '../../tools/contexts/useLiveQuery';
import { loadDesign } from '../../tools/designs/eventDesigns';
import { joinDetails } from '../../tools/formatting';
import { MAX_NAME_LENGTH } from '../../tools/formRules';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Columns from '../Common/Columns';
import EmptyState from '../Common/EmptyState';
import IconButton from '../Common/IconButton';
import QueryResult from '../Common/QueryResult';
import Screen from '../Common/Screen';
import TextField from '../Common/TextField';
import { useDeleteDesign } from '../DesignEditor/useDeleteDesign';
import AssignDesignSheet from './AssignDesignSheet';
import { describeDesign, SIZE_DESCRIPTIONS } from './describeDesign';
import DesignEvents from './DesignEvents';
import DesignSample from './DesignSample';
import LayoutChooser from './LayoutChooser';

/** Route params: `designId`, of a built-in design or the owner's own. */
const DesignDetail = ({ navigation, route }) => {
  const { designId } = route.params;
  const { height, isWide, isLandscape } = useScreenSize();
  const hasColumns = isWide && isLandscape;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [name, setName] = useState('');
  const query = useLiveQuery(['design'], designId, (database) => loadDesign(database, designId));
  const design = query.data;
  const [deleteDesign] = useDeleteDesign(design, navigation.goBack);

  const footer = design && (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        title={design.isBuiltIn ? 'Customize' : 'Edit design'}
        onPress={() => navigation.navigate('DesignEditor', { designId })}
      />
      <Button title="Use for an event" onPress={() => setIsSheetOpen(true)} style={styles.fill} />
    </View>
  );

  const renderDetails = () => (
    <>
      <View>
        <AppText variant="heading">
          {joinDetails(describeDesign(design), DESIGN_CATEGORIES[design.category]?.label)}
        </AppText>
        <AppText tone="textMuted">{SIZE_DESCRIPTIONS[design.size]}</AppText>
      </View>
      <TextField
        label="Try a name"
        isLabelHidden
        icon="text-outline"
        placeholder="Try your client’s name"
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      {design.isBuiltIn ? (
        <LayoutChooser
          design={design}
          onSelect={({ id }) => navigation.setParams({ designId: id })}
        />
      ) : (
        <DesignEvents designId={designId} />
      )}
    </>
  );

  return (
    <Screen
      title={design?.name ?? 'Design'}
      onBack={navigation.goBack}
      actions={
        design &&
        !design.isBuiltIn && (
          <IconButton icon="trash-outline" label="Delete" onPress={deleteDesign} />
        )
      }
      footer={footer}
    >
      <QueryResult
        query={query}
        empty={
          <EmptyState
            icon="color-palette-outline"
            title="This design was deleted"
            message="Go back to choose another."
          />
        }
      >
        {() => (
          <Columns
            isStacked={!hasColumns}
            first={
              <DesignSample
                isTwoUp
                design={design}
                event={{ name }}
                padding={spacing.lg}
                style={{ height: height * (hasColumns ? 0.72 : 0.46) }}
              />
            }
            second={renderDetails()}
          />
        )}
      </QueryResult>
      {isSheetOpen && design && (
        <AssignDesignSheet
          design={design}
          newEventName={name}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});

export default DesignDetail;
