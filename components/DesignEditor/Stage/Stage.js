import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { colors, radii, spacing } from '../../../constants/theme';
import { hasTextOutsideSafeArea } from '../../../tools/designEditor/layerDescriptions';
import AppText from '../../Common/AppText';
import MeasuredView from '../../Common/MeasuredView';
import { useEditor } from '../EditorContext';
import EditableCanvas from './EditableCanvas';

const DOT_SPACING = 20;

const Stage = ({ onEditText }) => {
  const { design, event } = useEditor();
  const isTextAtRisk = useMemo(() => hasTextOutsideSafeArea(design, event), [design, event]);

  return (
    <View style={styles.stage}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id="dots" width={DOT_SPACING} height={DOT_SPACING} patternUnits="userSpaceOnUse">
            <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1} fill={colors.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dots)" />
      </Svg>
      <MeasuredView style={styles.fill}>
        {(bounds) => <EditableCanvas bounds={bounds} onEditText={onEditText} />}
      </MeasuredView>
      {isTextAtRisk && (
        <View role="alert" style={styles.warning}>
          <AppText variant="captionStrong" tone="warning" isCentered>
            Text past the dashed line may be cut off.
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.tabBar },
  fill: { flex: 1 },
  warning: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
});

export default Stage;
