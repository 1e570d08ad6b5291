import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { SYNC_STATUS_APPEARANCES } from './syncStatusAppearances';
import { sizes, spacing, tones } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import {
  countUnappliedChanges,
  countWaitingChanges,
  getSyncStatus,
} from '../../domain/syncSummary';
import { AppText } from '../AppText';

/** A strip for under a screen's header. It shows only while sync has a problem, and opens Sync. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const status = useStockState(getSyncStatus);
  const waitingCount = useStockState(countWaitingChanges);
  const unappliedCount = useStockState(countUnappliedChanges);

  if (status === 'upToDate' || status === 'syncing') return null;

  const { Icon, tone } = SYNC_STATUS_APPEARANCES[status];
  const { color, backgroundColor } = tones[tone];
  return (
    <Pressable
      role="button"
      accessibilityHint={t('banner.hint')}
      onPress={() => navigation.navigate('Sync')}
      style={({ pressed }) => [styles.banner, { backgroundColor }, pressed && styles.pressed]}
    >
      <Icon size={16} color={color} />
      <AppText variant="small" weight="medium" color={color} style={styles.message}>
        {t(`banner.${status}`, { count: unappliedCount })}
      </AppText>
      {waitingCount > 0 ? (
        <AppText variant="small" weight="medium" color={color}>
          {t('banner.waiting', { count: waitingCount })}
        </AppText>
      ) : (
        <ChevronRight size={16} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: 0.7 },
  message: { flex: 1 },
});
