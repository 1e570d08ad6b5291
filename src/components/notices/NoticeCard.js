import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';

/**
 * A card over the top of any screen, clear of the keyboard and of toasts. It is not a Modal: iOS
 * would fail to present it while a sheet or the photo library is open.
 */
export function NoticeCard({ Icon, tone, title, subject, message, action, onDismiss }) {
  const { t } = useTranslation('sync');
  const insets = useSafeAreaInsets();

  useAnnouncement([title, subject, message].join('\n'));

  return (
    <View
      role="alertdialog"
      aria-label={title}
      style={[styles.card, { top: insets.top, left: insets.left, right: insets.right }]}
    >
      <View style={styles.titleRow}>
        <IconBadge Icon={Icon} tone={tone} />
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText weight="bold" numberOfLines={6}>
          {subject}
        </AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('notice.dismiss')}
          variant="secondary"
          onPress={onDismiss}
          style={styles.button}
        />
        <Button {...action} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    gap: spacing.md,
    margin: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  texts: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, minHeight: sizes.touchTarget },
});
