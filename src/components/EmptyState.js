import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { colors, spacing } from '../constants/theme';

/** Explains a screen that has no content to show. `children` are its actions. */
export function EmptyState({ Icon, tone = 'brand', title, message, style, children }) {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.badge}>
        <IconBadge Icon={Icon} tone={tone} size={88} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  badge: { alignItems: 'center', marginBottom: spacing.sm },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
