import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';

const ROW_COUNT = 6;
const LINE_WIDTHS = ['70%', '50%', '40%', '80%'];

export function StockSkeleton() {
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <Card key={index} style={styles.row}>
      <Skeleton style={styles.photo} />
      <View style={styles.lines}>
        {LINE_WIDTHS.map((width) => (
          <Skeleton key={width} style={[styles.line, { width }]} />
        ))}
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 10 },
  photo: { width: 92, height: 92 },
  lines: { flex: 1, justifyContent: 'space-around' },
  line: { height: 13 },
});
