import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radii, shadows, spacing } from '../constants/theme';

export function Card({ title, style, children }) {
  return (
    <View style={[styles.card, style]}>
      {title && (
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  title: { marginBottom: spacing.sm },
});
