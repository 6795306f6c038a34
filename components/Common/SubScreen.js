import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from './Button';
import Screen from './Screen';
import { useBackHandler } from './useBackHandler';

/** Shows `content`, if any, in place of `children`, which stay mounted and keep their state. */
const SubScreen = ({ title, content, onClose, children }) => {
  useBackHandler(useIsFocused() && Boolean(content), onClose);
  return (
    <>
      <View style={content ? styles.hidden : styles.visible}>{children}</View>
      {content && (
        <Screen
          isNarrow
          title={title}
          onBack={onClose}
          footer={<Button title="Done" onPress={onClose} />}
        >
          {content}
        </Screen>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});

export default SubScreen;
