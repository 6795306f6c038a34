import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants/theme';
import Glow from './Glow';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every owner screen. With `onBack` the header is compact, otherwise large.
 * `footer` holds the primary action above the keyboard. `isNarrow` suits a single form.
 */
const Screen = ({
  children,
  footer,
  isScrollable = true,
  isNarrow,
  refreshControl,
  ...headerProps
}) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const columnStyle = [styles.column, isNarrow && styles.narrow];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {!headerProps.onBack && <Glow />}
      <View style={columnStyle}>
        {headerProps.title !== undefined && <ScreenHeader {...headerProps} />}
      </View>
      {isScrollable ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, styles.content, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle, styles.content, styles.fixedContent]}>{children}</View>
      )}
      <View style={[footer && styles.footer, !isAboveTabBar && { paddingBottom: insets.bottom }]}>
        {footer && (
          <View style={[styles.column, styles.narrow, styles.footerContent]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  narrow: { maxWidth: sizes.formWidth },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xl },
  fixedContent: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.tabBar },
  footerContent: { gap: spacing.md, padding: spacing.lg },
});

export default Screen;
