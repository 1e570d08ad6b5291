import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SingleTapPressable } from '../../components/DoubleTapGuard';
import { ItemPhoto } from '../../components/ItemPhoto';
import { colors, spacing } from '../../constants/theme';
import { getItemName } from '../../domain/itemName';

const PHOTO_SIZE = 48;

/** An item's photo and name above `detail`. `onPress` receives the item's id. */
export function CompactItemRow({ item, detail, onPress }) {
  return (
    <SingleTapPressable
      role="button"
      onPress={() => onPress(item.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <ItemPhoto photo={item.photos[0]} thumbnailSize={PHOTO_SIZE} />
      <View style={styles.text}>
        <AppText weight="medium" numberOfLines={1}>
          {getItemName(item)}
        </AppText>
        <AppText variant="small" color={colors.textSecondary}>
          {detail}
        </AppText>
      </View>
    </SingleTapPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 5 },
  pressed: { opacity: 0.6 },
  text: { flex: 1 },
});
