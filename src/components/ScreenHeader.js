import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { colors, sizes, spacing } from '../constants/theme';

/**
 * The bar at the top of a screen. `onBack` adds a back arrow and `onClose` a cross. `leading` and
 * `trailing` stand beside the title, `overline` above it and `children` below it.
 */
export function ScreenHeader({
  title,
  overline,
  onBack,
  onClose,
  leading,
  trailing,
  backgroundColor = colors.brand,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const onDismiss = onBack ?? onClose;
  const insetPadding = {
    paddingTop: insets.top + spacing.xs,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };

  return (
    <View style={[styles.header, insetPadding, { backgroundColor }]}>
      <View style={styles.titleRow}>
        {onDismiss && (
          <IconButton
            Icon={onBack ? ChevronLeft : X}
            label={t(onBack ? 'actions.back' : 'actions.close')}
            color={colors.textOnDark}
            onPress={() => onDismiss()}
            style={styles.dismissButton}
          />
        )}
        {leading}
        <View style={[styles.titles, overline && styles.titlesWithOverline]}>
          {overline && (
            <AppText variant="small" weight="medium" color={colors.textOnDark} numberOfLines={1}>
              {overline}
            </AppText>
          )}
          <AppText
            role="heading"
            variant={onDismiss || leading ? 'heading' : 'title'}
            color={colors.textOnDark}
          >
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
      {children && <View style={styles.accessory}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  dismissButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  titles: { flex: 1 },
  titlesWithOverline: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  accessory: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
