import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

/** Two fields side by side, or stacked on a narrow phone, with large text or with `isStacked`. */
export function FieldPair({ isStacked = false, children: [firstField, secondField] }) {
  const isCompact = useIsCompactLayout();
  const isRow = !isStacked && !isCompact;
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
