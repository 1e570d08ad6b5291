import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, spacing } from '../../constants/theme';

/** A card of DetailRows. */
export function DetailList({ children }) {
  return <Card style={styles.card}>{children}</Card>;
}

export function DetailRow({ Icon, iconColor = colors.textSecondary, title, detail }) {
  return (
    <View accessible style={styles.row}>
      <Icon size={22} color={iconColor} />
      <View style={styles.texts}>
        <AppText weight="medium">{title}</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
