import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { colors, radii, sizes } from '../../constants/theme';
import { SORT_ORDERS } from '../../domain/stockSort';

function SortOption({ label, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? colors.brandDark : colors.text}
      >
        {label}
      </AppText>
      {isSelected && <Check size={20} color={colors.brandDark} />}
    </Pressable>
  );
}

export function SortSheet({ sortOrder, onChange, onClose }) {
  const { t } = useTranslation('stock');

  function selectOrder(selectedOrder) {
    onChange(selectedOrder);
    onClose();
  }

  return (
    <BottomSheet title={t('sort.title')} onClose={onClose}>
      <View role="radiogroup">
        {SORT_ORDERS.map((order) => (
          <SortOption
            key={order}
            label={t(`sort.${order}`)}
            isSelected={order === sortOrder}
            onPress={() => selectOrder(order)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.brandTint },
  pressed: { backgroundColor: colors.border },
});
