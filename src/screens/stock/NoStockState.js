import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DraftBadge } from './DraftBadge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import { hasNewItemDraft } from '../../domain/itemDrafts';

export function NoStockState() {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const hasDraft = useStockState(hasNewItemDraft);
  return (
    <EmptyState Icon={Camera} title={t('empty.title')} message={t('empty.message')}>
      <View style={styles.action}>
        <Button
          label={t('common:actions.addItem')}
          Icon={Camera}
          accessibilityHint={hasDraft ? t('draftHint') : undefined}
          onPress={() => navigation.navigate('AddItem')}
          style={styles.button}
        />
        {hasDraft && <DraftBadge />}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'center' },
  button: { paddingHorizontal: spacing.xxl },
});
