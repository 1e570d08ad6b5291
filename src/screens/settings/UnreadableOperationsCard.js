import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirmDiscard } from './useConfirmDiscard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { useStockState, useSyncEngine } from '../../context/StockContext';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';

/** Reports the queued operations that could not be read from storage. Nothing if there are none. */
export function UnreadableOperationsCard() {
  const { t } = useTranslation('sync');
  const syncEngine = useSyncEngine();
  const count = useStockState((state) => state.unreadableOperationCount);
  const confirmDiscard = useConfirmDiscard();
  const showSaveError = useSaveErrorToast();

  if (count === 0) return null;

  async function discardOperations() {
    if (!(await confirmDiscard(count))) return;
    await syncEngine.discardUnreadableOperations().catch(showSaveError);
  }

  return (
    <Card style={styles.card}>
      <Notice message={t('unreadable.message', { count })} />
      <Button
        label={t('common:actions.discard')}
        variant="destructive"
        onPress={discardOperations}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.md, padding: spacing.md },
});
