import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { applyOpacity, colors, spacing } from '../../../constants/theme';
import Icon from '../../Common/Icon';
import LayerContent from '../../DesignCanvas/LayerContent';
import { useFrameStyle } from './useFrameStyle';

// Shown for a logo that is not chosen yet, and an image that another device has yet to upload.
const PLACEHOLDER_ICONS = { logo: 'ribbon-outline', image: 'cloud-download-outline' };
const MAX_ICON_SIZE = 40;

const EditableLayer = ({ activeFrame, ...contentProps }) => {
  const { layer, scale, imageUris } = contentProps;
  const isContentScaled = layer.type === 'text';
  const frameStyle = useFrameStyle({ layer, scale, activeFrame, isContentScaled });
  const placeholderIcon = imageUris && !imageUris[layer.id] && PLACEHOLDER_ICONS[layer.type];
  const iconSize = Math.min(MAX_ICON_SIZE, (Math.min(layer.w, layer.h) * scale) / 2);

  return (
    <Animated.View style={[styles.layer, { opacity: layer.opacity ?? 1 }, frameStyle]}>
      {placeholderIcon ? (
        <View style={styles.placeholder}>
          <Icon name={placeholderIcon} size={iconSize} tone="white" />
        </View>
      ) : (
        <LayerContent {...contentProps} />
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.xs,
    backgroundColor: applyOpacity(colors.borderStrong, 0.7),
  },
});

export default memo(EditableLayer);
