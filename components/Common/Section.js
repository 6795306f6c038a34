import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';

/** `title` heads content; `overline` heads a group of form fields. */
const Section = ({ title, overline, actionTitle, onAction, children }) => (
  <View style={styles.section}>
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={title ? 'heading' : 'overline'}
        tone={title ? 'text' : 'link'}
      >
        {title ?? overline}
      </AppText>
      {onAction && (
        <Button variant="plain" title={actionTitle} onPress={onAction} style={styles.action} />
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  action: { marginVertical: -spacing.md },
});

export default Section;
