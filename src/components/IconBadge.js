import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../constants/theme';

/** `Icon` on a tinted circle whose diameter is `size`. `tone` is a key of `tones`. */
export function IconBadge({ Icon, tone, size = 40 }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
