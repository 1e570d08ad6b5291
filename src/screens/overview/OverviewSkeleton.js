import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

export function OverviewSkeleton() {
  return (
    <>
      <Skeleton style={styles.heldTile} />
      <View style={styles.countTiles}>
        <Skeleton style={styles.countTile} />
        <Skeleton style={styles.countTile} />
        <Skeleton style={styles.countTile} />
      </View>
      <Skeleton style={styles.chart} />
    </>
  );
}

const styles = StyleSheet.create({
  heldTile: { height: 110, borderRadius: radii.md },
  countTiles: { flexDirection: 'row', gap: spacing.sm },
  countTile: { flex: 1, height: 80, borderRadius: radii.md },
  chart: { height: 206, marginTop: spacing.xs, borderRadius: radii.md },
});
