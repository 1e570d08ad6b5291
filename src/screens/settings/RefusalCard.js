import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncEntryCard } from './SyncEntryCard';
import { useDiscardRefusals } from './useDiscardRefusals';
import { useOperationDescription } from './useOperationDescription';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { sizes, spacing } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import { canEdit } from '../../domain/itemStatus';

/** `refusal` is an entry of `groupRefusals`. */
export function RefusalCard({ refusal }) {
  const { clientId: refusalId, operation, reason, itemName } = refusal;
  const { type, itemId } = operation;
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const item = useStockState((state) => state.itemsById.get(itemId));
  const description = useOperationDescription(operation);
  const discardRefusals = useDiscardRefusals();

  function reviewRefusal() {
    if (type === 'createItem') {
      navigation.navigate('AddItem', { refusalId });
    } else if (type === 'updateItem' && item && canEdit(item)) {
      navigation.navigate('EditItem', { itemId, refusalId });
    } else {
      navigation.navigate('ItemDetail', { itemId });
      // Seeing the item completes the review of an operation that holds no input.
      if (!operation.fields) discardRefusals([refusal]);
    }
  }

  return (
    <SyncEntryCard itemId={itemId} fallbackName={itemName} description={description}>
      <Notice message={t(`refusal.${reason}`)} />
      <View style={styles.actions}>
        <Button
          label={t('common:actions.discard')}
          aria-label={t('refusal.discardLabel', { name: itemName })}
          variant="destructive"
          onPress={() => discardRefusals([refusal])}
          style={styles.button}
        />
        <Button
          label={t('refusal.review')}
          aria-label={t('refusal.reviewLabel', { name: itemName })}
          variant="secondary"
          onPress={reviewRefusal}
          style={styles.button}
        />
      </View>
    </SyncEntryCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, minHeight: sizes.touchTarget },
});
