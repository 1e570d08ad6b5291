import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { listHistoryEntries } from '../../domain/itemHistory';
import { useFormatters } from '../../hooks/useFormatters';

const APPEARANCES = {
  added: { Icon: Camera, color: colors.success },
  relisted: { Icon: Eye, color: colors.success },
  takenOff: { Icon: EyeOff, color: colors.textSecondary },
  restocked: { Icon: PackageCheck, color: colors.textSecondary },
  sold: { Icon: BadgeCheck, color: colors.charcoal },
  returned: { Icon: Undo2, color: colors.warning },
  priceLowered: { Icon: TrendingDown, color: colors.info, hasPrices: true },
  priceRaised: { Icon: TrendingUp, color: colors.info, hasPrices: true },
};

function HistoryEntry({ entry }) {
  const { t } = useTranslation('item');
  const { formatDateTime, formatMoney } = useFormatters();
  const { currency } = useSession().session.business;
  const { Icon, color, hasPrices } = APPEARANCES[entry.kind];
  const prices = hasPrices
    ? { from: formatMoney(entry.from, currency), to: formatMoney(entry.to, currency) }
    : {};
  const actor = entry.actor === 'marketplace' ? t('history.marketplace') : entry.memberEmail;

  return (
    <View accessible style={styles.entry}>
      <Icon size={20} color={color} />
      <View style={styles.texts}>
        <AppText weight="medium">{t(`history.${entry.kind}`, prices)}</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {`${formatDateTime(entry.at)}\n${actor}`}
        </AppText>
      </View>
    </View>
  );
}

export function ItemHistoryCard({ item }) {
  const { t } = useTranslation('item');
  return (
    <Card title={t('history.title')}>
      <View style={styles.entries}>
        {listHistoryEntries(item).map((entry) => (
          <HistoryEntry key={entry.id} entry={entry} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entries: { gap: spacing.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
