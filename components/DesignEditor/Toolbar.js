import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import {
  buildImageLayer,
  buildLogoLayer,
  buildPhotoLayer,
} from '../../tools/designEditor/newLayers';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import { useEditor } from './EditorContext';
import { useImageChooser } from './useImageChooser';

const Tool = ({ icon, title, isLoading, ...props }) => (
  <Touchable disabled={isLoading} style={styles.tool} {...props}>
    {isLoading ? <ActivityIndicator color={colors.text} /> : <Icon name={icon} size={24} />}
    <AppText
      variant="captionStrong"
      tone="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
    >
      {title}
    </AppText>
  </Touchable>
);

const Toolbar = ({ onAddText, onShowLayers }) => {
  const insets = useSafeAreaInsets();
  const { design, addLayer } = useEditor();
  const [addOverlay, isAddingOverlay] = useImageChooser((image) =>
    addLayer(buildImageLayer(design, image)),
  );

  return (
    <View style={[styles.toolbar, { paddingBottom: insets.bottom }]}>
      <Tool icon="text-outline" title="Text" label="Add text" onPress={onAddText} />
      <Tool
        icon="camera-outline"
        title="Photo slot"
        label="Add photo slot"
        onPress={() => addLayer(buildPhotoLayer(design))}
      />
      <Tool
        icon="ribbon-outline"
        title="Logo"
        label="Add logo"
        onPress={() => addLayer(buildLogoLayer(design))}
      />
      <Tool
        icon="image-outline"
        title="Overlay"
        label="Add overlay"
        isLoading={isAddingOverlay}
        onPress={addOverlay}
      />
      {onShowLayers && (
        <Tool icon="layers-outline" title="Layers" label="Layers" onPress={onShowLayers} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tool: {
    flex: 1,
    maxWidth: 120,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
  },
});

export default Toolbar;
