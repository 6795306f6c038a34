import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';

const CHART_HEIGHT = 140;
const EMPTY_BAR_HEIGHT = 3;
const MAX_AXIS_LABEL_COUNT = 12;

/** `columns` are `{label, axisLabel, value}`. The tallest is read out until another is tapped. */
const ColumnChart = ({ columns, formatValue }) => {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const tallestColumn = maxBy(columns, 'value');
  const selectedColumn = columns[selectedIndex] ?? tallestColumn;
  const labelStep = Math.ceil(columns.length / MAX_AXIS_LABEL_COUNT);

  return (
    <View>
      <AppText variant="title">{formatValue(selectedColumn.value)}</AppText>
      <AppText variant="caption" tone="textMuted">
        {selectedColumn.label}
      </AppText>
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <Touchable
            key={column.label}
            label={`${column.label}: ${formatValue(column.value)}`}
            onPress={() => setSelectedIndex(index)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                column === selectedColumn && styles.selectedBar,
                {
                  height:
                    EMPTY_BAR_HEIGHT + (CHART_HEIGHT * column.value) / (tallestColumn.value || 1),
                },
              ]}
            />
            <AppText
              variant="caption"
              tone="textMuted"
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
  columns: { height: CHART_HEIGHT + 40, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: {
    width: '72%',
    maxWidth: 56,
    borderRadius: spacing.xs,
    backgroundColor: applyOpacity(colors.accent, 0.55),
  },
  selectedBar: { backgroundColor: colors.link },
  axisLabel: { width: 40, height: 18 },
});

export default ColumnChart;
