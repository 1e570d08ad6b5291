import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { OptionRow } from '../../components/OptionRow';
import { SORT_ORDERS } from '../../domain/stockSort';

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
          <OptionRow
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
