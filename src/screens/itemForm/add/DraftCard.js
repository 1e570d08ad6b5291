import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ItemPhoto } from '../../../components/ItemPhoto';
import { colors, spacing } from '../../../constants/theme';

/** The cover photo and name of an item that is not saved yet. */
export function DraftCard({ coverPhotoId, title, summary }) {
  return (
    <Card style={styles.card}>
      <ItemPhoto photo={{ id: coverPhotoId, blobKey: null }} thumbnailSize={56} />
      <View style={styles.labels}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {summary}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  labels: { flex: 1 },
});
