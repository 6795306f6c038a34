import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../constants/theme';
import { useScreenSize } from '../../tools/screenSize';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';

const PLOT_HEIGHTS = { phone: 140, tablet: 240 };
const EMPTY_BAR_HEIGHT = 3;
const GRID_LINE_COUNT = 4;
const MAX_AXIS_LABEL_COUNT = 12;

/**
 * `columns` are `{label, axisLabel, value}`, where `label` follows the value: "12 in June". The
 * tallest is read out until another is tapped.
 */
const ColumnChart = ({ columns, formatValue, emptyText }) => {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const height = PLOT_HEIGHTS[useScreenSize().isTablet ? 'tablet' : 'phone'];
  const tallestColumn = maxBy(columns, 'value');
  const isEmpty = tallestColumn.value === 0;
  const selectedColumn = isEmpty ? null : (columns[selectedIndex] ?? tallestColumn);
  const labelStep = Math.ceil(columns.length / MAX_AXIS_LABEL_COUNT);
  const getBarHeight = (value) =>
    Math.max(EMPTY_BAR_HEIGHT, isEmpty ? 0 : (height * value) / tallestColumn.value);

  return (
    <View style={styles.chart}>
      <View style={styles.readout}>
        <AppText variant="title">{formatValue(selectedColumn?.value ?? 0)}</AppText>
        <AppText tone="textMuted">{selectedColumn?.label ?? emptyText}</AppText>
      </View>
      <View style={styles.columns}>
        <View style={[styles.grid, { height }]}>
          {range(GRID_LINE_COUNT).map((index) => (
            <View key={index} style={styles.gridLine} />
          ))}
        </View>
        {columns.map((column, index) => (
          <Touchable
            key={column.label}
            label={`${formatValue(column.value)} ${column.label}`}
            onPress={() => setSelectedIndex(index)}
            style={styles.column}
          >
            <View style={[styles.track, { height }]}>
              <View
                style={[
                  styles.bar,
                  column === selectedColumn && styles.selectedBar,
                  { height: getBarHeight(column.value) },
                ]}
              />
            </View>
            <AppText
              variant="caption"
              tone={column === selectedColumn ? 'text' : 'textMuted'}
              isCentered
              allowFontScaling={false}
              style={styles.axisLabel}
            >
              {index % labelStep === 0 && column.axisLabel}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  columns: { flexDirection: 'row' },
  grid: { position: 'absolute', top: 0, left: 0, right: 0, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.border },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: { width: '72%', maxWidth: 56, justifyContent: 'flex-end' },
  bar: { borderRadius: spacing.xs, backgroundColor: applyOpacity(colors.accent, 0.7) },
  selectedBar: { backgroundColor: colors.link },
  axisLabel: { width: 40, height: 18 },
});

export default ColumnChart;
