import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radii, spacing, tones } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** A tinted message within a screen. `tone` is a key of `tones`. */
export function Notice({ message, tone = 'warning', Icon = TriangleAlert, style }) {
  const { color, backgroundColor } = tones[tone];
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor }, style]}>
      <Icon size={18} color={color} />
      <AppText variant="small" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.sm,
  },
  message: { flex: 1 },
});
