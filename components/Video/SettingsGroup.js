import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import Icon from '../Common/Icon';
import ListRow from '../Common/ListRow';

/** A summary of a mode's settings, which expands to `children`. They open sheets of their own. */
const SettingsGroup = ({ title, summary, children }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.group}>
      <View style={[styles.section, styles.header]}>
        <ListRow
          title={title}
          label={title}
          subtitle={summary}
          aria-expanded={isExpanded}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="textMuted" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && <View style={styles.section}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {
    marginBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  section: { paddingHorizontal: spacing.md },
  header: { backgroundColor: colors.surfaceRaised },
});

export default SettingsGroup;
