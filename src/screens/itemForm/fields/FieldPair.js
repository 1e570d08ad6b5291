import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../constants/theme';

const MIN_TWO_COLUMN_WIDTH = 370;

/** Two fields side by side, or stacked on a narrow phone, with large text or with `isStacked`. */
export function FieldPair({ isStacked = false, children: [firstField, secondField] }) {
  const { width, fontScale } = useWindowDimensions();
  const isRow = !isStacked && width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={isRow ? styles.row : styles.stack}>
      <View style={isRow && styles.column}>{firstField}</View>
      <View style={isRow && styles.column}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.md },
  column: { flex: 1 },
});
