import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

const BADGE_SIZE = 18;

/** Marks an unfinished item, in the top right corner of its parent. */
export function DraftBadge() {
  return (
    <View testID="draft-badge" style={styles.badge}>
      <Pencil size={11} strokeWidth={2.5} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.amber,
    pointerEvents: 'none',
  },
});
